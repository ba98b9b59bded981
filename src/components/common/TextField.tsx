import type { LucideIcon } from 'lucide-react-native';
import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { joinClasses } from '@/theme/joinClasses';
import { useTheme } from '@/theme/ThemeProvider';

import { AppText, MAX_FONT_SCALE } from './AppText';
import { Icon } from './Icon';

interface TextFieldProps extends Omit<TextInputProps, 'className' | 'style'> {
  ref?: Ref<TextInput>;
  label: string;
  icon?: LucideIcon;
  errorMessage?: string | null;
  isNumeric?: boolean;
  /** Shown at the end of the field. */
  accessory?: ReactNode;
}

function getBorderClass(hasError: boolean, isFocused: boolean): string {
  if (hasError) return 'border-destructive';
  return isFocused ? 'border-accent' : 'border-transparent';
}

export function TextField({
  label,
  icon,
  errorMessage,
  isNumeric = false,
  accessory,
  ...props
}: TextFieldProps) {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(errorMessage);
  return (
    <View className="gap-1.5">
      <View
        className={joinClasses(
          'flex-row items-center gap-2 rounded-control border bg-control px-3',
          getBorderClass(Boolean(errorMessage), isFocused),
        )}
      >
        {icon && <Icon icon={icon} color="muted" size={18} />}
        <TextInput
          aria-label={label}
          // Android otherwise replaces a landscape screen with a full-screen editor.
          disableFullscreenUI
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.muted}
          cursorColor={colors.accent}
          textAlignVertical={props.multiline ? 'top' : 'center'}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          className={joinClasses(
            'min-w-0 flex-1 py-2.5 text-foreground outline-none',
            isNumeric ? 'font-fira-code text-[28px]' : 'font-inter text-[15px]',
            props.multiline ? 'h-[84px]' : 'min-h-11',
          )}
          {...props}
        />
        {accessory}
      </View>
      {errorMessage ? (
        <AppText role="alert" variant="caption" color="destructive">
          {errorMessage}
        </AppText>
      ) : null}
    </View>
  );
}
