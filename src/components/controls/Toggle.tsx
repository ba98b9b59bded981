import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { RAISED_SHADOW } from '@/theme/colors';
import { joinClasses } from '@/theme/joinClasses';

import { Dimmer } from '../common/Dimmer';
import { ScalePressable } from '../common/ScalePressable';

const THUMB_TRAVEL = 20;

interface ToggleProps {
  label: string;
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
}

export function Toggle({ label, isOn, isDisabled = false, onChange }: ToggleProps) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <Dimmer isDimmed={isDisabled}>
      <ScalePressable
        role="switch"
        aria-label={label}
        aria-checked={isOn}
        disabled={isDisabled}
        hitSlop={8}
        onPress={() => onChange(!isOn)}
        surfaceClassName={joinClasses(
          'w-[51px] items-start rounded-full p-0.5',
          isOn ? 'bg-accent' : 'bg-track',
        )}
      >
        <Animated.View style={thumbStyle}>
          <View
            className="h-[27px] w-[27px] rounded-full bg-thumb"
            style={{ boxShadow: RAISED_SHADOW }}
          />
        </Animated.View>
      </ScalePressable>
    </Dimmer>
  );
}
