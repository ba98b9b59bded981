const SWEEP_DEGREES = 270;
/** The vertical drag in points that covers the whole range. */
export const VERTICAL_TRAVEL = 300;

export interface Point {
  x: number;
  y: number;
}

/** Returns the dimensions, in points, of the parts of a knob that is `size` points wide. */
export function getKnobDimensions(size: number) {
  const capRadius = size * 0.406 - 9;
  const tickLength = 3.5 + size * 0.022;
  return {
    tickInnerRadius: size / 2 - 1 - tickLength,
    tickLength,
    arcRadius: size * 0.45 - 5.5,
    arcWidth: 2 + size * 0.019,
    capRadius,
    faceRadius: capRadius * 0.7,
  };
}

/** Returns the point for `fraction` of the range, relative to the knob's center. */
function getRingPoint(fraction: number, radius: number): string {
  'worklet';
  const radians = ((fraction - 0.5) * SWEEP_DEGREES * Math.PI) / 180;
  return `${(Math.sin(radians) * radius).toFixed(2)} ${(-Math.cos(radians) * radius).toFixed(2)}`;
}

export function buildArcPath(
  firstFraction: number,
  secondFraction: number,
  radius: number,
): string {
  'worklet';
  const start = Math.min(firstFraction, secondFraction);
  // A minimum length keeps the round cap visible as a dot at the origin.
  const end = Math.max(firstFraction, secondFraction, start + 0.001);
  const largeArcFlag = (end - start) * SWEEP_DEGREES > 180 ? 1 : 0;
  return `M${getRingPoint(start, radius)}A${radius} ${radius} 0 ${largeArcFlag} 1 ${getRingPoint(end, radius)}`;
}

export function buildRadialPath(
  fraction: number,
  innerRadius: number,
  outerRadius: number,
): string {
  'worklet';
  return `M${getRingPoint(fraction, innerRadius)}L${getRingPoint(fraction, outerRadius)}`;
}

/**
 * Returns the fraction of the range by which a movement around the center turns the knob. Within
 * `deadRadius` of the center, where a small movement spans a large angle, it turns nothing.
 */
export function getRotationFraction(from: Point, to: Point, deadRadius: number): number {
  'worklet';
  if (Math.min(Math.hypot(from.x, from.y), Math.hypot(to.x, to.y)) < deadRadius) return 0;
  const crossProduct = from.x * to.y - from.y * to.x;
  const dotProduct = from.x * to.x + from.y * to.y;
  // More than a quarter turn in one event is a swipe across the center, not a rotation.
  if (dotProduct < 0) return 0;
  return (Math.atan2(crossProduct, dotProduct) * 180) / Math.PI / SWEEP_DEGREES;
}
