import { useId } from 'react';
import { ClipPath, Defs, G, Path, Rect } from 'react-native-svg';

import type { ResponsePoint } from '@/domain/frequencyResponse';
import type { ColorToken } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';

import { buildCurvePath, type GraphScale } from './graphScale';

const STROKE_WIDTH = 2.5;

interface ResponseCurveProps {
  points: ResponsePoint[];
  scale: GraphScale;
  color?: ColorToken;
  /** The gain from which the area up to the curve is tinted. */
  baselineDb?: number;
}

export function ResponseCurve({
  points,
  scale,
  color = 'accent',
  baselineDb = 0,
}: ResponseCurveProps) {
  const { colors } = useTheme();
  const clipId = useId();
  const path = buildCurvePath(points, scale);
  const baselineY = scale.getY(baselineDb);
  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Rect width={scale.right} height={scale.bottom + STROKE_WIDTH / 2} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`}>
        <Path d={`M${scale.left} ${baselineY}H${scale.right}`} stroke={colors.track} />
        <Path d={`${path}V${baselineY}H${scale.left}Z`} fill={colors[color]} fillOpacity={0.14} />
        <Path
          d={path}
          fill="none"
          stroke={colors[color]}
          strokeWidth={STROKE_WIDTH}
          strokeLinejoin="round"
        />
      </G>
    </>
  );
}
