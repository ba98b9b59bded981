import type { AccessibilityActionEvent, ViewProps } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import type { NumberDefinition, NumberRange } from '@/domain/settings/definitions';
import { formatNumberWithUnit } from '@/domain/settings/formatting';

/** The props that a knob and a slider have in common. */
export interface NumberControlProps {
  definition: NumberDefinition;
  value: number;
  /** The part of the definition's range that a drag can reach. */
  allowedRange: SharedValue<NumberRange>;
  isDisabled: boolean;
  /** Called for each step of a gesture, and once for the first step outside `allowedRange`. */
  onDrag: (value: number) => void;
  onDragEnd: () => void;
  onChange: (value: number) => void;
  onRequestTyping: () => void;
}

const ACCESSIBILITY_ACTIONS = [
  { name: 'increment' },
  { name: 'decrement' },
  { name: 'activate', label: 'Type a value' },
];

/** Returns the props that make a view adjustable with a screen reader. */
export function getAdjustableProps(control: NumberControlProps): ViewProps {
  const { definition, value, isDisabled, onChange, onRequestTyping } = control;

  function handleAction({ nativeEvent: { actionName } }: AccessibilityActionEvent) {
    if (isDisabled) return;
    if (actionName === 'increment') onChange(value + definition.step);
    if (actionName === 'decrement') onChange(value - definition.step);
    if (actionName === 'activate') onRequestTyping();
  }

  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    'aria-label': definition.shortLabel,
    'aria-valuetext': formatNumberWithUnit(value, definition),
    'aria-disabled': isDisabled,
    accessibilityActions: ACCESSIBILITY_ACTIONS,
    onAccessibilityAction: handleAction,
    // VoiceOver's double tap does not send the activate action.
    onAccessibilityTap: isDisabled ? undefined : onRequestTyping,
  };
}
