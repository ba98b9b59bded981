import { Text, type TextProps } from 'react-native';

import type { ColorToken } from '@/theme/colors';
import { joinClasses } from '@/theme/joinClasses';
import { useTheme } from '@/theme/ThemeProvider';

/** The largest system text scale that the layouts accommodate. */
export const MAX_FONT_SCALE = 1.3;
const LIMITED_FONT_SCALE = 1.15;

const VARIANT_CLASSES = {
  display: 'font-inter-bold text-[36px] leading-[44px] tracking-[-1px]',
  screenTitle: 'font-inter-bold text-[26px] leading-[32px] tracking-[-0.6px]',
  title: 'font-inter-bold text-[21px] leading-[27px] tracking-[-0.3px]',
  subtitle: 'font-inter-semibold text-[18px] leading-[24px] tracking-[-0.3px]',
  lead: 'font-inter text-[17px] leading-[24px]',
  strong: 'font-inter-semibold text-[15px] leading-[20px]',
  medium: 'font-inter-medium text-[15px] leading-[20px]',
  body: 'font-inter text-[15px] leading-[21px]',
  caption: 'font-inter text-[13px] leading-[18px]',
  captionStrong: 'font-inter-semibold text-[13px] leading-[18px]',
  section: 'font-inter-semibold text-[12px] leading-[16px] uppercase tracking-[0.8px]',
  badge: 'font-inter-semibold text-[12px] leading-[16px]',
  tiny: 'font-inter-medium text-[11px] leading-[14px]',
  numberSmall: 'font-fira-code text-[12px] leading-[16px]',
  number: 'font-fira-code text-[14px] leading-[20px]',
  numberLarge: 'font-fira-code text-[21px] leading-[28px]',
  numberDisplay: 'font-fira-code text-[38px] leading-[46px]',
};

export type TextVariant = keyof typeof VARIANT_CLASSES;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  /** Scales less with the system text size, for a label inside a control of fixed width. */
  hasLimitedSpace?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'foreground',
  hasLimitedSpace = false,
  className,
  style,
  ...props
}: AppTextProps) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={hasLimitedSpace ? LIMITED_FONT_SCALE : MAX_FONT_SCALE}
      className={joinClasses(VARIANT_CLASSES[variant], className)}
      style={[{ color: colors[color] }, style]}
      {...props}
    />
  );
}
