import { Path } from 'react-native-svg';

import { formatSigned } from '@/domain/settings/formatting';
import { useTheme } from '@/theme/ThemeProvider';

import { GraphLabel } from './GraphLabel';
import type { GraphScale } from './graphScale';

/** The width that the gain labels occupy at the left edge of a graph. */
export const GAIN_AXIS_WIDTH = 40;
const LABEL_GAP = 12;

interface GraphGridProps {
  scale: GraphScale;
  frequenciesHz: number[];
  gainsDb: number[];
}

export function GraphGrid({ scale, frequenciesHz, gainsDb }: GraphGridProps) {
  const { colors } = useTheme();
  const { left, right, top, bottom, getX, getY } = scale;
  const lines = [
    ...frequenciesHz.map((frequencyHz) => `M${getX(frequencyHz)} ${top}V${bottom}`),
    ...gainsDb.map((gainDb) => `M${left} ${getY(gainDb)}H${right}`),
  ];
  return (
    <>
      <Path d={lines.join('')} stroke={colors.border} />
      {gainsDb.map((gainDb) => (
        <GraphLabel key={gainDb} x={GAIN_AXIS_WIDTH - LABEL_GAP} y={getY(gainDb)} anchor="end">
          {formatSigned(gainDb)}
        </GraphLabel>
      ))}
    </>
  );
}
