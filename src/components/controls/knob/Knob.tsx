import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { formatNumber } from '@/domain/settings/formatting';
import { joinClasses } from '@/theme/joinClasses';

import { KnobDial } from './KnobDial';
import { StepButton } from './StepButton';
import { useKnobGesture } from './useKnobGesture';
import { AppText } from '../../common/AppText';
import { Dimmer } from '../../common/Dimmer';
import { MeasuredArea } from '../../common/MeasuredArea';
import { getAdjustableProps, type NumberControlProps } from '../numberControl';

const REGULAR_LAYOUT = { minSize: 116, maxSize: 248, labelRowHeight: 32 };
const LARGE_LAYOUT = { minSize: 176, maxSize: 440, labelRowHeight: 44 };
/** The ring is open at the bottom, so the label row overlaps this fraction of the dial. */
const LABEL_OVERLAP = 0.05;

function KnobBody({ control, size }: { control: NumberControlProps; size: number }) {
  const { definition, value } = control;
  const { gesture, position, isFacePressed } = useKnobGesture(control, size);
  const readoutStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(isFacePressed.get() ? 0.94 : 1, { duration: 90 }) }],
  }));
  const fontSize = Math.round(size * 0.18 - 4);

  return (
    <GestureDetector gesture={gesture}>
      <View
        {...getAdjustableProps(control)}
        collapsable={false}
        style={{ marginBottom: -size * LABEL_OVERLAP }}
      >
        <KnobDial size={size} min={definition.min} max={definition.max} position={position} />
        <View className="absolute inset-0 items-center justify-center">
          <Animated.View style={[{ alignItems: 'center' }, readoutStyle]}>
            <AppText
              variant="number"
              allowFontScaling={false}
              style={{ fontSize, lineHeight: fontSize * 1.2 }}
            >
              {formatNumber(value, definition)}
            </AppText>
            {definition.unit !== '' && (
              <AppText variant="caption" color="muted" allowFontScaling={false} className="-mt-1">
                {definition.unit}
              </AppText>
            )}
          </Animated.View>
        </View>
      </View>
    </GestureDetector>
  );
}

/** A rotary control that grows into the free space of a column. */
export function Knob({ isLarge = false, ...control }: NumberControlProps & { isLarge?: boolean }) {
  const { minSize, maxSize, labelRowHeight } = isLarge ? LARGE_LAYOUT : REGULAR_LAYOUT;
  return (
    <MeasuredArea minHeight={minSize * (1 - LABEL_OVERLAP) + labelRowHeight}>
      {({ width, height }) => (
        <Dimmer isDimmed={control.isDisabled} style={{ width, alignItems: 'center' }}>
          <KnobBody
            control={control}
            size={Math.floor(
              Math.min(maxSize, width * 0.86, (height - labelRowHeight) / (1 - LABEL_OVERLAP)),
            )}
          />
          <View
            className={joinClasses(
              'max-w-full flex-row items-center',
              isLarge ? 'gap-5' : 'gap-1.5',
            )}
          >
            <StepButton control={control} direction={-1} isLarge={isLarge} />
            <AppText
              aria-hidden
              variant={isLarge ? 'subtitle' : 'strong'}
              hasLimitedSpace
              numberOfLines={1}
              className="min-w-[76px] shrink text-center"
            >
              {control.definition.shortLabel}
            </AppText>
            <StepButton control={control} direction={1} isLarge={isLarge} />
          </View>
        </Dimmer>
      )}
    </MeasuredArea>
  );
}
