import type { FrequencyRange, ResponsePoint } from '@/domain/frequencyResponse';

export interface PlotArea {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** Maps frequency logarithmically to x, and gain linearly to y. */
export interface GraphScale extends PlotArea {
  getX: (frequencyHz: number) => number;
  getY: (gainDb: number) => number;
}

export function createGraphScale(
  area: PlotArea,
  { minHz, maxHz }: FrequencyRange,
  { minDb, maxDb }: { minDb: number; maxDb: number },
): GraphScale {
  const { left, right, top, bottom } = area;
  return {
    ...area,
    getX: (frequencyHz) =>
      left + ((right - left) * Math.log(frequencyHz / minHz)) / Math.log(maxHz / minHz),
    getY: (gainDb) => top + ((bottom - top) * (maxDb - gainDb)) / (maxDb - minDb),
  };
}

export function buildCurvePath(points: ResponsePoint[], { getX, getY }: GraphScale): string {
  const coordinates = points.map(
    ({ frequencyHz, gainDb }) => `${getX(frequencyHz).toFixed(1)} ${getY(gainDb).toFixed(1)}`,
  );
  return `M${coordinates.join('L')}`;
}
