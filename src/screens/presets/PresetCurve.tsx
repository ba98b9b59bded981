import { Path, Rect } from 'react-native-svg';

import { GraphCanvas } from '@/components/graphs/GraphCanvas';
import { GraphHeader, LegendItem } from '@/components/graphs/GraphHeader';
import { buildCurvePath, createGraphScale } from '@/components/graphs/graphScale';
import { ResponseCurve } from '@/components/graphs/ResponseCurve';
import type { EqCurve } from '@/domain/amplifier';
import {
  EQUALIZER_RANGE,
  getGainAxisLimitDb,
  sampleEqualizerResponse,
} from '@/domain/frequencyResponse';
import { useTheme } from '@/theme/ThemeProvider';

interface PresetCurveProps {
  curve: EqCurve;
  reference?: { label: string; curve: EqCurve };
}

export function PresetCurve({ curve, reference }: PresetCurveProps) {
  const { colors } = useTheme();
  const points = sampleEqualizerResponse(curve);
  const referencePoints = reference ? sampleEqualizerResponse(reference.curve) : [];
  const limitDb = getGainAxisLimitDb([...points, ...referencePoints]);
  return (
    <>
      <GraphHeader title="Equalizer">
        <LegendItem label="Preset" color="accent" />
        {reference && <LegendItem label={reference.label} color="muted" isDashed />}
      </GraphHeader>
      <GraphCanvas label="Estimated response of the preset" minHeight={96} maxHeight={300}>
        {({ width, height }) => {
          const area = { left: 0, right: width, top: 4, bottom: height - 4 };
          const scale = createGraphScale(area, EQUALIZER_RANGE, {
            minDb: -limitDb,
            maxDb: limitDb,
          });
          return (
            <>
              <Rect width={width} height={height} rx={10} fill={colors.background} />
              <ResponseCurve points={points} scale={scale} />
              {reference && (
                <Path
                  d={buildCurvePath(referencePoints, scale)}
                  fill="none"
                  stroke={colors.muted}
                  strokeWidth={1.5}
                  strokeDasharray="4 4"
                />
              )}
            </>
          );
        }}
      </GraphCanvas>
    </>
  );
}
