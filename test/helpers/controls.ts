import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceApp, pressButton, runAction } from './app';

// Jest has no layout engine, so every control has its minimum size.
export const MASTER_KNOB_CENTER = 88;
const SMALL_KNOB_CENTER = 58;
export const SLIDER_POINTS_PER_DB = 5.5;

export function getControl(name) {
  return screen.getByRole('adjustable', { name });
}

export function getControlValue(name) {
  const { props } = getControl(name);
  return props['aria-valuetext'] ?? props.accessibilityValue.text;
}

/** Emits the native events of a pan that starts at `startPoint` and stays down until released. */
export function startDrag(name, startPoint = { x: 0, y: 0 }) {
  const { handlerTag } = getByGestureTestId(`${name} pan`);
  let point = startPoint;

  function emitEvent(eventName, states) {
    const translation = {
      translationX: point.x - startPoint.x,
      translationY: point.y - startPoint.y,
    };
    act(() =>
      DeviceEventEmitter.emit(eventName, { handlerTag, ...point, ...translation, ...states }),
    );
  }

  emitEvent('onGestureHandlerStateChange', { oldState: State.UNDETERMINED, state: State.BEGAN });
  emitEvent('onGestureHandlerStateChange', { oldState: State.BEGAN, state: State.ACTIVE });
  return {
    async moveFinger(nextPoint, durationMs = 16) {
      point = { ...point, ...nextPoint };
      emitEvent('onGestureHandlerEvent', { state: State.ACTIVE });
      await advanceApp(durationMs);
    },
    async releaseFinger(durationMs) {
      emitEvent('onGestureHandlerStateChange', { oldState: State.ACTIVE, state: State.END });
      await advanceApp(durationMs);
    },
  };
}

export function getKnobCenter(name) {
  const center = name === 'Master volume' ? MASTER_KNOB_CENTER : SMALL_KNOB_CENTER;
  return { x: center, y: center };
}

/** Drags up from the center by `distance` points. 300 points cover a knob's whole range. */
export async function dragKnob(name, distance) {
  const center = getKnobCenter(name);
  const drag = startDrag(name, center);
  await drag.moveFinger({ y: center.y - distance });
  await drag.releaseFinger();
}

export async function dragSlider(name, changeDb) {
  const drag = startDrag(name);
  await drag.moveFinger({ y: -changeDb * SLIDER_POINTS_PER_DB });
  await drag.releaseFinger();
}

export function fireTapGesture(testId, point = {}) {
  return runAction(() =>
    fireGestureHandler(getByGestureTestId(testId), [{ state: State.ACTIVE, ...point }]),
  );
}

export async function runAccessibilityAction(element, actionName) {
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceApp();
}

export async function enterValue(name, text) {
  await runAccessibilityAction(getControl(name), 'activate');
  fireEvent.changeText(screen.getByDisplayValue(''), text);
}

export async function submitValue(name, text) {
  await enterValue(name, text);
  await pressButton('Set');
}
