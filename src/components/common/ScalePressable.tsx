import type { ReactNode } from 'react';
import { type GestureResponderEvent, Pressable, type PressableProps, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const PRESSED_SCALE = 0.96;
const PRESS_ANIMATION = { duration: 90 };

interface ScalePressableProps extends Omit<PressableProps, 'children' | 'style' | 'onPressIn'> {
  /** Styles the visible surface. `className` positions the pressable in its parent. */
  surfaceClassName?: string;
  children: ReactNode;
}

export function ScalePressable({
  surfaceClassName,
  children,
  onPressOut,
  ...props
}: ScalePressableProps) {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function handlePressOut(event: GestureResponderEvent) {
    scale.set(withTiming(1, PRESS_ANIMATION));
    onPressOut?.(event);
  }

  return (
    <Pressable
      role="button"
      onPressIn={() => scale.set(withTiming(PRESSED_SCALE, PRESS_ANIMATION))}
      onPressOut={handlePressOut}
      {...props}
    >
      <Animated.View style={scaleStyle}>
        <View className={surfaceClassName}>{children}</View>
      </Animated.View>
    </Pressable>
  );
}
