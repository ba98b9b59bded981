import { useEffect, useEffectEvent, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clampToRange, roundToStep } from '@/domain/settings/validation';

import type { NumberControlProps } from './numberControl';
import { useScrollViewRef } from '../common/ScreenScrollView';

/** The movement in points that distinguishes a drag from a tap. */
const DRAG_THRESHOLD = 5;
/** A control with negative values snaps to zero within this many steps of it. */
const ZERO_DETENT_STEPS = 0.9;
const SETTLE_ANIMATION = { duration: 120 };

/**
 * Tracks a relative drag on the UI thread. The caller converts each movement of `panGesture` to a
 * value change for `moveDrag`. `position` follows the finger during a drag, and `value` otherwise.
 */
export function useDragValue(control: NumberControlProps) {
  const { definition, value, allowedRange, isDisabled, onDrag, onDragEnd } = control;
  const { min, max, step } = definition;
  const scrollViewRef = useScrollViewRef();
  const position = useSharedValue(value);
  const unroundedValue = useSharedValue(value);
  const steppedValue = useSharedValue(value);
  const isDragging = useSharedValue(false);
  const hasReportedLimit = useSharedValue(false);
  const [dragCount, setDragCount] = useState(0);

  // `dragCount` realigns the drawing after a drag that did not change `value`.
  useEffect(() => {
    if (isDragging.get()) return;
    steppedValue.set(value);
    position.set(withTiming(value, SETTLE_ANIMATION));
  }, [value, dragCount, isDragging, position, steppedValue]);

  // A control that unmounts during a drag receives no final gesture event.
  const handleUnmount = useEffectEvent(onDragEnd);
  useEffect(() => () => handleUnmount(), []);

  function handleDragEnd() {
    onDragEnd();
    setDragCount((count) => count + 1);
  }

  function moveDrag(valueChange: number) {
    'worklet';
    const requestedValue = clampToRange(unroundedValue.get() + valueChange, { min, max });
    const allowedValue = clampToRange(requestedValue, allowedRange.get());
    const isInDetent = min < 0 && Math.abs(allowedValue) < step * ZERO_DETENT_STEPS;
    unroundedValue.set(allowedValue);
    position.set(isInDetent ? 0 : allowedValue);

    const nextValue = roundToStep(position.get(), step);
    if (nextValue !== steppedValue.get()) {
      steppedValue.set(nextValue);
      scheduleOnRN(onDrag, nextValue);
    }
    if (requestedValue !== allowedValue && !hasReportedLimit.get()) {
      hasReportedLimit.set(true);
      scheduleOnRN(onDrag, nextValue + Math.sign(requestedValue - allowedValue) * step);
    }
  }

  const panGesture = Gesture.Pan()
    .withTestId(`${definition.shortLabel} pan`)
    .enabled(!isDisabled)
    .minDistance(DRAG_THRESHOLD)
    .maxPointers(1)
    .blocksExternalGesture(scrollViewRef)
    .onStart(() => {
      'worklet';
      isDragging.set(true);
      hasReportedLimit.set(false);
      unroundedValue.set(steppedValue.get());
    })
    .onEnd(() => {
      'worklet';
      isDragging.set(false);
      scheduleOnRN(handleDragEnd);
    });

  return { panGesture, moveDrag, position, isDragging };
}
