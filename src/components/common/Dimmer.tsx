import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withDelay, withTiming } from 'react-native-reanimated';

const DIMMED_OPACITY = 0.38;
/** Longer than an undo takes, so that its brief lock does not make the controls flicker. */
const DIM_DELAY_MS = 180;
const FADE = { duration: 150 };

interface DimmerProps {
  isDimmed: boolean;
  style?: ViewStyle;
  children: ReactNode;
}

/** Shows that a control is disabled. */
export function Dimmer({ isDimmed, style, children }: DimmerProps) {
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: isDimmed
      ? withDelay(DIM_DELAY_MS, withTiming(DIMMED_OPACITY, FADE))
      : withTiming(1, FADE),
  }));
  return <Animated.View style={[style, opacityStyle]}>{children}</Animated.View>;
}
