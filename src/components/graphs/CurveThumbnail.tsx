import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { EqCurve } from '@/domain/amplifier';
import { useTheme } from '@/theme/ThemeProvider';

const WIDTH = 54;
const HEIGHT = 26;
const PADDING = 2;
/** Typical curves stay within this gain, so scaling to it keeps their shape visible. */
const MIN_SCALE_DB = 7;

/** Smooths the curve with quadratic segments whose control points are the band gains. */
function buildThumbnailPath(curve: EqCurve): string {
  const scaleDb = Math.max(MIN_SCALE_DB, ...curve.map(Math.abs));

  function formatPoint(bandIndex: number, gainDb: number) {
    const x = PADDING + (bandIndex / (curve.length - 1)) * (WIDTH - 2 * PADDING);
    return `${x} ${HEIGHT / 2 - (gainDb / scaleDb) * (HEIGHT / 2 - PADDING)}`;
  }

  const segments = curve.map((gainDb, bandIndex) => {
    const point = formatPoint(bandIndex, gainDb);
    const nextGainDb = curve[bandIndex + 1];
    if (bandIndex === 0) return `M${point}`;
    if (nextGainDb === undefined) return `L${point}`;
    return `Q${point} ${formatPoint(bandIndex + 0.5, (gainDb + nextGainDb) / 2)}`;
  });
  return segments.join('');
}

export function CurveThumbnail({
  curve,
  isHighlighted,
}: {
  curve: EqCurve;
  isHighlighted: boolean;
}) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={HEIGHT}>
        <Path
          d={buildThumbnailPath(curve)}
          fill="none"
          stroke={isHighlighted ? colors.accent : colors.muted}
          strokeWidth={2}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
