import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { formatNumber } from '@/domain/settings/formatting';
import { RAISED_SHADOW } from '@/theme/colors';
import { joinClasses } from '@/theme/joinClasses';
import { useTheme } from '@/theme/ThemeProvider';
import { useLayout } from '@/theme/useLayout';

import { getAdjustableProps, type NumberControlProps } from './numberControl';
import { useDragValue } from './useDragValue';
import { AppText } from '../common/AppText';
import { Dimmer } from '../common/Dimmer';
import { MeasuredArea, type Size } from '../common/MeasuredArea';
import { ScalePressable } from '../common/ScalePressable';

const THUMB_HEIGHT = 28;
const MAX_THUMB_WIDTH = 44;
const TICK_COUNT = 9;

function SliderScale({ width }: { width: number }) {
  return (
    <View
      className="absolute items-center justify-between"
      style={{ width, top: THUMB_HEIGHT / 2, bottom: THUMB_HEIGHT / 2 }}
    >
      {Array.from({ length: TICK_COUNT }, (_, tickIndex) => (
        <View
          key={tickIndex}
          className={joinClasses(
            'h-px bg-track',
            tickIndex === (TICK_COUNT - 1) / 2 ? 'w-full' : 'w-[72%]',
          )}
        />
      ))}
      <View className="absolute -inset-y-1 w-[18px] items-center bg-card">
        <View className="h-full w-1.5 rounded-full bg-control" />
      </View>
    </View>
  );
}

function SliderTrack({ control, size }: { control: NumberControlProps; size: Size }) {
  const { definition, isDisabled, onChange } = control;
  const { accent, track } = useTheme().colors;
  const { panGesture, moveDrag, position, isDragging } = useDragValue(control);
  const pointsPerUnit = (size.height - THUMB_HEIGHT) / (definition.max - definition.min);
  const thumbWidth = Math.min(MAX_THUMB_WIDTH, size.width - 6);
  const halfTravel = definition.max * pointsPerUnit;

  const dragGesture = panGesture.onChange(({ changeY }) => {
    'worklet';
    moveDrag(-changeY / pointsPerUnit);
  });
  const doubleTapGesture = Gesture.Tap()
    .withTestId(`${definition.shortLabel} double tap`)
    .enabled(!isDisabled)
    .numberOfTaps(2)
    .onStart(() => {
      'worklet';
      scheduleOnRN(onChange, 0);
    });

  const fillStyle = useAnimatedStyle(() => {
    const offset = -position.get() * pointsPerUnit;
    return { transform: [{ translateY: offset / 2 }, { scaleY: Math.abs(offset) / halfTravel }] };
  });
  const thumbStyle = useAnimatedStyle(() => ({
    borderColor: isDragging.get() ? accent : track,
    transform: [{ translateY: -position.get() * pointsPerUnit }],
  }));

  return (
    <GestureDetector gesture={Gesture.Race(dragGesture, doubleTapGesture)}>
      <View
        {...getAdjustableProps(control)}
        collapsable={false}
        className="items-center justify-center"
        style={size}
      >
        <SliderScale width={thumbWidth + 2} />
        <Animated.View
          style={[
            { position: 'absolute', width: 6, height: halfTravel, backgroundColor: accent },
            fillStyle,
          ]}
        />
        <Animated.View
          style={[
            {
              width: thumbWidth,
              height: THUMB_HEIGHT,
              borderRadius: 8,
              borderWidth: 1,
              boxShadow: RAISED_SHADOW,
            },
            thumbStyle,
          ]}
        >
          <View className="flex-1 items-center justify-center rounded-[7px] bg-knob-top">
            <View className="h-[3px] w-3/5 rounded-full bg-accent" />
          </View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

/** A vertical slider for a range that is symmetric about zero, with its value above it. */
export function Slider(control: NumberControlProps) {
  const { definition, value, isDisabled, onRequestTyping } = control;
  const { isNarrow } = useLayout();
  return (
    <Dimmer isDimmed={isDisabled} style={{ flexGrow: 1 }}>
      <ScalePressable
        aria-label={`Type a value for ${definition.shortLabel}`}
        disabled={isDisabled}
        onPress={onRequestTyping}
        surfaceClassName="h-11 items-center justify-center"
      >
        <AppText
          variant={isNarrow ? 'numberSmall' : 'number'}
          color={value === 0 ? 'muted' : 'foreground'}
          hasLimitedSpace
        >
          {formatNumber(value, definition)}
        </AppText>
      </ScalePressable>
      <MeasuredArea minHeight={160}>
        {(size) => <SliderTrack control={control} size={size} />}
      </MeasuredArea>
    </Dimmer>
  );
}
