import { AppText } from '@/components/common/AppText';
import { GraphCanvas } from '@/components/graphs/GraphCanvas';
import { GAIN_AXIS_WIDTH, GraphGrid } from '@/components/graphs/GraphGrid';
import { GraphHeader } from '@/components/graphs/GraphHeader';
import { createGraphScale } from '@/components/graphs/graphScale';
import { ResponseCurve } from '@/components/graphs/ResponseCurve';
import {
  EQUALIZER_RANGE,
  findHighestBoostDb,
  getBandFrequencyHz,
  getGainAxisLimitDb,
  sampleEqualizerResponse,
} from '@/domain/frequencyResponse';
import { formatSigned } from '@/domain/settings/formatting';
import { useEqCurve } from '@/hooks/settingHooks';

export function EqualizerGraph({ hasAxisColumn }: { hasAxisColumn: boolean }) {
  const curve = useEqCurve();
  const points = sampleEqualizerResponse(curve);
  const limitDb = getGainAxisLimitDb(points);
  const boostText = `${formatSigned(findHighestBoostDb(points), 1)} dB`;
  return (
    <>
      <GraphHeader title="Estimated response">
        <AppText variant="caption" color="muted">
          Highest boost <AppText variant="number">{boostText}</AppText>
        </AppText>
      </GraphHeader>
      <GraphCanvas
        label={`Equalizer curve, highest boost ${boostText}`}
        minHeight={130}
        maxHeight={340}
      >
        {({ width, height }) => {
          const scale = createGraphScale(
            {
              left: hasAxisColumn ? GAIN_AXIS_WIDTH : 0,
              right: width,
              top: 24,
              bottom: height - 14,
            },
            EQUALIZER_RANGE,
            { minDb: -limitDb, maxDb: limitDb },
          );
          return (
            <>
              <GraphGrid
                scale={scale}
                frequenciesHz={curve.map((_, bandIndex) => getBandFrequencyHz(bandIndex))}
                gainsDb={
                  hasAxisColumn
                    ? [limitDb, limitDb / 2, 0, -limitDb / 2, -limitDb]
                    : [limitDb, -limitDb]
                }
              />
              <ResponseCurve points={points} scale={scale} />
            </>
          );
        }}
      </GraphCanvas>
    </>
  );
}
