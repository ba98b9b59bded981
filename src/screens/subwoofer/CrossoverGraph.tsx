import { Path } from 'react-native-svg';
import { useShallow } from 'zustand/react/shallow';

import { Card } from '@/components/common/Card';
import { GraphCanvas } from '@/components/graphs/GraphCanvas';
import { GAIN_AXIS_WIDTH, GraphGrid } from '@/components/graphs/GraphGrid';
import { GraphHeader, LegendItem } from '@/components/graphs/GraphHeader';
import { GraphLabel } from '@/components/graphs/GraphLabel';
import { createGraphScale, type GraphScale } from '@/components/graphs/graphScale';
import { ResponseCurve } from '@/components/graphs/ResponseCurve';
import {
  computeMainsGainDb,
  computeSubwooferGainDb,
  sampleResponse,
} from '@/domain/frequencyResponse';
import { isAudible } from '@/domain/settings/audibility';
import { useSettings } from '@/hooks/storeHooks';
import { selectDisplayedSettings } from '@/store/settings/settingsStore';
import { useTheme } from '@/theme/ThemeProvider';

const FREQUENCY_RANGE = { minHz: 10, maxHz: 1000 };
const GAIN_RANGE = { minDb: -30, maxDb: 6 };
const GRID_FREQUENCIES_HZ = [10, 20, 50, 100, 200, 500];
const GRID_GAINS_DB = [0, -12, -24];

interface CutoffMarkerProps {
  scale: GraphScale;
  frequencyHz: number | undefined;
  /** The two labels extend away from each other, so that close cutoffs stay legible. */
  anchor: 'start' | 'end';
}

function CutoffMarker({ scale, frequencyHz, anchor }: CutoffMarkerProps) {
  const { colors } = useTheme();
  if (frequencyHz === undefined) return null;
  const x = scale.getX(frequencyHz);
  return (
    <>
      <Path d={`M${x} ${scale.top}V${scale.bottom}`} stroke={colors.muted} strokeDasharray="3 4" />
      <GraphLabel
        x={x + (anchor === 'end' ? 5 : -5)}
        y={scale.top - 11}
        anchor={anchor}
        color="foreground"
      >
        {`${frequencyHz} Hz`}
      </GraphLabel>
    </>
  );
}

export function CrossoverGraph() {
  const settings = useSettings(useShallow(selectDisplayedSettings));
  const isSubwooferOn = settings['sub.enabled'] !== false;
  const subwooferPoints = sampleResponse(FREQUENCY_RANGE, (frequencyHz) =>
    computeSubwooferGainDb(settings, frequencyHz),
  );
  const mainsPoints = sampleResponse(FREQUENCY_RANGE, (frequencyHz) =>
    computeMainsGainDb(settings, frequencyHz),
  );

  return (
    <Card className="grow-[1.6] px-5 pb-3 pt-4">
      <GraphHeader title="Estimated response">
        {isSubwooferOn && <LegendItem label="Subwoofer" color="accent" />}
        <LegendItem label="Main speakers" color="secondary" />
      </GraphHeader>
      <GraphCanvas label="Response of the subwoofer and the main speakers" minHeight={140}>
        {({ width, height }) => {
          const area = { left: GAIN_AXIS_WIDTH, right: width, top: 28, bottom: height - 28 };
          const scale = createGraphScale(area, FREQUENCY_RANGE, GAIN_RANGE);
          const curveProps = { scale, baselineDb: GAIN_RANGE.minDb };
          return (
            <>
              <GraphGrid
                scale={scale}
                frequenciesHz={GRID_FREQUENCIES_HZ}
                gainsDb={GRID_GAINS_DB}
              />
              {GRID_FREQUENCIES_HZ.map((frequencyHz, index) => (
                <GraphLabel key={frequencyHz} x={scale.getX(frequencyHz)} y={area.bottom + 16}>
                  {index === 0 ? `${frequencyHz} Hz` : String(frequencyHz)}
                </GraphLabel>
              ))}
              <ResponseCurve points={mainsPoints} color="secondary" {...curveProps} />
              {isSubwooferOn && <ResponseCurve points={subwooferPoints} {...curveProps} />}
              {isSubwooferOn && (
                <CutoffMarker scale={scale} frequencyHz={settings['sub.subsonicHz']} anchor="end" />
              )}
              {isAudible('sub.crossoverHz', settings) && (
                <CutoffMarker
                  scale={scale}
                  frequencyHz={settings['sub.crossoverHz']}
                  anchor="start"
                />
              )}
            </>
          );
        }}
      </GraphCanvas>
    </Card>
  );
}
