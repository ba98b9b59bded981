import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { joinClasses } from '@/theme/joinClasses';

import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ScalePressable } from '../common/ScalePressable';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({ label, isChecked, onChange }: CheckboxProps) {
  return (
    <ScalePressable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      surfaceClassName="min-h-11 flex-row items-center gap-3"
    >
      <View
        className={joinClasses(
          'h-6 w-6 items-center justify-center rounded-md border-2',
          isChecked ? 'border-accent bg-accent' : 'border-muted bg-card',
        )}
      >
        {isChecked && <Icon icon={Check} color="accent-foreground" size={16} />}
      </View>
      <AppText variant="medium" className="shrink">
        {label}
      </AppText>
    </ScalePressable>
  );
}
