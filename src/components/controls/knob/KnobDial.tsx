import { memo, useId } from 'react';
import Animated, {
  type SharedValue,
  useAnimatedProps,
  useDerivedValue,
} from 'react-native-reanimated';
import Svg, { Circle, Defs, G, LinearGradient, Path, RadialGradient, Stop } from 'react-native-svg';

import { useTheme } from '@/theme/ThemeProvider';

import { buildArcPath, buildRadialPath, getKnobDimensions } from './knobGeometry';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const MIN_SIZE_FOR_FINE_TICKS = 250;
const TICKS_PER_MAJOR_TICK = 5;

function createTicks(size: number) {
  const { tickInnerRadius, tickLength } = getKnobDimensions(size);
  const intervalCount = size >= MIN_SIZE_FOR_FINE_TICKS ? 50 : 20;
  return Array.from({ length: intervalCount + 1 }, (_, tickIndex) => {
    const fraction = tickIndex / intervalCount;
    const length = tickIndex % TICKS_PER_MAJOR_TICK === 0 ? tickLength : tickLength / 2;
    return { fraction, path: buildRadialPath(fraction, tickInnerRadius, tickInnerRadius + length) };
  });
}

function KnobCap({ size }: { size: number }) {
  const { colors, isDark } = useTheme();
  const { capRadius, faceRadius } = getKnobDimensions(size);
  const id = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={`${id}shadow`}>
          <Stop offset={0.82} stopColor={colors.shadow} stopOpacity={isDark ? 0.4 : 0.2} />
          <Stop offset={1} stopColor={colors.shadow} stopOpacity={0} />
        </RadialGradient>
        <LinearGradient id={`${id}cap`} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors['knob-top']} />
          <Stop offset={1} stopColor={colors['knob-bottom']} />
        </LinearGradient>
        <LinearGradient id={`${id}face`} x1={0} y1={0} x2={0} y2={1.7}>
          <Stop offset={0} stopColor={colors['knob-bottom']} />
          <Stop offset={1} stopColor={colors['knob-top']} />
        </LinearGradient>
      </Defs>
      <Circle cy={capRadius * 0.06} r={capRadius * 1.1} fill={`url(#${id}shadow)`} />
      <Circle r={capRadius} fill={`url(#${id}cap)`} stroke={colors.track} />
      <Circle r={faceRadius} fill={`url(#${id}face)`} />
    </>
  );
}

interface KnobDialProps {
  size: number;
  min: number;
  max: number;
  position: SharedValue<number>;
}

/** The drawing of a knob. It follows `position` on the UI thread, without a render. */
export const KnobDial = memo(function KnobDial({ size, min, max, position }: KnobDialProps) {
  const { colors } = useTheme();
  const { arcRadius, arcWidth, capRadius } = getKnobDimensions(size);
  const ticks = createTicks(size);
  const origin = min < 0 ? -min / (max - min) : 0;
  const fraction = useDerivedValue(() => (position.get() - min) / (max - min));

  const arcProps = useAnimatedProps(() => ({ d: buildArcPath(origin, fraction.get(), arcRadius) }));
  const pointerProps = useAnimatedProps(() => ({
    d: buildRadialPath(fraction.get(), capRadius * 0.79, capRadius * 0.91),
  }));
  const litTickProps = useAnimatedProps(() => {
    const start = Math.min(origin, fraction.get());
    const end = Math.max(origin, fraction.get());
    const litTicks = ticks.filter((tick) => tick.fraction >= start && tick.fraction <= end);
    return { d: litTicks.map((tick) => tick.path).join('') };
  });

  return (
    <Svg width={size} height={size} viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`}>
      <KnobCap size={size} />
      <G fill="none" strokeLinecap="round">
        <Path d={ticks.map((tick) => tick.path).join('')} stroke={colors.track} strokeWidth={1.5} />
        <AnimatedPath animatedProps={litTickProps} stroke={colors.muted} strokeWidth={1.5} />
        <Path d={buildArcPath(0, 1, arcRadius)} stroke={colors.control} strokeWidth={arcWidth} />
        <AnimatedPath animatedProps={arcProps} stroke={colors.accent} strokeWidth={arcWidth} />
        <AnimatedPath
          animatedProps={pointerProps}
          stroke={colors.accent}
          strokeWidth={arcWidth * 0.7}
        />
      </G>
    </Svg>
  );
});
