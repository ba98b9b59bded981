import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useEffectEvent, useState } from 'react';

import { clampToRange } from '@/domain/settings/validation';
import { joinClasses } from '@/theme/joinClasses';

import { Icon } from '../../common/Icon';
import { ScalePressable } from '../../common/ScalePressable';
import type { NumberControlProps } from '../numberControl';

const REPEAT_DELAY_MS = 400;
const REPEAT_INTERVAL_MS = 100;

interface StepButtonProps {
  control: NumberControlProps;
  direction: -1 | 1;
  isLarge: boolean;
}

/** Steps the value on a tap. Holding it repeats, as one gesture. */
export function StepButton({ control, direction, isLarge }: StepButtonProps) {
  const { definition, value, allowedRange, isDisabled } = control;
  const [isHeld, setIsHeld] = useState(false);
  const nextValue = value + direction * definition.step;

  // A hold must not resume by itself when the control is enabled again.
  if (isHeld && isDisabled) setIsHeld(false);

  const repeatStep = useEffectEvent(() => {
    if (nextValue === clampToRange(nextValue, allowedRange.get())) control.onDrag(nextValue);
  });
  const endHold = useEffectEvent(control.onDragEnd);

  useEffect(() => {
    if (!isHeld) return;
    const timer = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      endHold();
    };
  }, [isHeld]);

  return (
    <ScalePressable
      aria-label={`${direction > 0 ? 'Increase' : 'Decrease'} ${definition.shortLabel}`}
      disabled={isDisabled}
      hitSlop={6}
      delayLongPress={REPEAT_DELAY_MS}
      onPress={() => control.onChange(nextValue)}
      onLongPress={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
      surfaceClassName={joinClasses(
        'items-center justify-center rounded-full bg-control',
        isLarge ? 'h-11 w-11' : 'h-8 w-8',
      )}
    >
      <Icon icon={direction > 0 ? Plus : Minus} color="muted" size={isLarge ? 20 : 16} />
    </ScalePressable>
  );
}
