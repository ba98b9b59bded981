import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  getKnobDimensions,
  getRotationFraction,
  type Point,
  VERTICAL_TRAVEL,
} from './knobGeometry';
import type { NumberControlProps } from '../numberControl';
import { useDragValue } from '../useDragValue';

/** A drag that starts on the face is vertical, one on the ring rotates, and a tap opens typing. */
export function useKnobGesture(control: NumberControlProps, size: number) {
  const { definition, isDisabled, onRequestTyping } = control;
  const { panGesture, moveDrag, position } = useDragValue(control);
  const { faceRadius } = getKnobDimensions(size);
  const rangeWidth = definition.max - definition.min;
  const isFacePressed = useSharedValue(false);
  const lastPoint = useSharedValue<Point>({ x: 0, y: 0 });

  function getCenteredPoint({ x, y }: Point): Point {
    'worklet';
    return { x: x - size / 2, y: y - size / 2 };
  }

  function isOnFace(point: Point): boolean {
    'worklet';
    const { x, y } = getCenteredPoint(point);
    return Math.hypot(x, y) <= faceRadius;
  }

  const dragGesture = panGesture
    .onBegin((event) => {
      'worklet';
      isFacePressed.set(isOnFace(event));
      lastPoint.set(getCenteredPoint(event));
    })
    .onUpdate((event) => {
      'worklet';
      const point = getCenteredPoint(event);
      const fraction = isFacePressed.get()
        ? (lastPoint.get().y - point.y) / VERTICAL_TRAVEL
        : getRotationFraction(lastPoint.get(), point, faceRadius * 0.75);
      lastPoint.set(point);
      moveDrag(fraction * rangeWidth);
    })
    .onFinalize(() => {
      'worklet';
      isFacePressed.set(false);
    });

  const tapGesture = Gesture.Tap()
    .withTestId(`${definition.shortLabel} tap`)
    .enabled(!isDisabled)
    .onStart((event) => {
      'worklet';
      if (isOnFace(event)) scheduleOnRN(onRequestTyping);
    });

  return { gesture: Gesture.Race(dragGesture, tapGesture), position, isFacePressed };
}
