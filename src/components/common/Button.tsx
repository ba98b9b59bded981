import type { LucideIcon } from 'lucide-react-native';

import type { ColorToken } from '@/theme/colors';
import { joinClasses } from '@/theme/joinClasses';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { ScalePressable } from './ScalePressable';

export type ButtonVariant = 'primary' | 'secondary' | 'destructive';

const VARIANTS: Record<ButtonVariant, { surfaceClass: string; color: ColorToken }> = {
  primary: { surfaceClass: 'bg-accent', color: 'accent-foreground' },
  secondary: { surfaceClass: 'bg-control', color: 'foreground' },
  destructive: { surfaceClass: 'bg-destructive', color: 'accent-foreground' },
};

export interface ButtonProps {
  label: string;
  /** Extends `label` for screen readers, where several buttons share it. */
  accessibleName?: string;
  icon?: LucideIcon;
  variant?: ButtonVariant;
  /** Shows only the icon. `label` remains the accessible name. */
  isIconOnly?: boolean;
  isDisabled?: boolean;
  className?: string;
  onPress: () => unknown;
}

export function Button({
  label,
  accessibleName = label,
  icon,
  variant = 'secondary',
  isIconOnly = false,
  isDisabled = false,
  className,
  onPress,
}: ButtonProps) {
  const { surfaceClass, color } = VARIANTS[variant];
  return (
    <ScalePressable
      aria-label={accessibleName}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={className}
      surfaceClassName={joinClasses(
        'min-h-11 min-w-11 flex-row items-center justify-center gap-2 rounded-control',
        surfaceClass,
        !isIconOnly && 'px-4 py-2',
        isDisabled && 'opacity-40',
      )}
    >
      {icon && <Icon icon={icon} color={color} size={isIconOnly ? 20 : 18} />}
      {!isIconOnly && (
        <AppText variant="strong" color={color} className="shrink text-center">
          {label}
        </AppText>
      )}
    </ScalePressable>
  );
}
