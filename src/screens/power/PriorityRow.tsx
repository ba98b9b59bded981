import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Icon } from '@/components/common/Icon';
import { INPUT_ICONS } from '@/components/settings/inputIcons';
import type { AmpInput } from '@/domain/amplifier';
import { useSetting } from '@/hooks/settingHooks';
import { joinClasses } from '@/theme/joinClasses';

interface PriorityRowProps {
  input: AmpInput;
  rowIndex: number;
  rowCount: number;
  height: number;
  isCompact: boolean;
  isDisabled: boolean;
  onMove: (toIndex: number) => void;
}

export function PriorityRow({
  input,
  rowIndex,
  rowCount,
  height,
  isCompact,
  isDisabled,
  onMove,
}: PriorityRowProps) {
  const isSelected = useSetting('input') === input.id;
  const moveActions = [
    ...(rowIndex > 0 ? [{ name: 'moveUp', label: 'Move up' }] : []),
    ...(rowIndex < rowCount - 1 ? [{ name: 'moveDown', label: 'Move down' }] : []),
  ];
  return (
    <View
      accessible
      aria-label={`${input.label}, priority ${rowIndex + 1} of ${rowCount}`}
      aria-disabled={isDisabled}
      accessibilityActions={isDisabled ? [] : moveActions}
      onAccessibilityAction={({ nativeEvent }) =>
        onMove(rowIndex + (nativeEvent.actionName === 'moveUp' ? -1 : 1))
      }
      className={joinClasses(
        'flex-row items-center rounded-control bg-control',
        isCompact ? 'gap-2 px-3' : 'gap-3.5 px-4',
      )}
      style={{ height }}
    >
      <AppText variant="number" color={rowIndex === 0 ? 'accent' : 'muted'}>
        {rowIndex + 1}
      </AppText>
      {!isCompact && <Icon icon={INPUT_ICONS[input.kind]} />}
      <AppText variant="strong" numberOfLines={2} className="flex-1">
        {input.label}
      </AppText>
      {isSelected && !isCompact && <Badge label="Selected" />}
      <Icon icon={GripVertical} color="muted" />
    </View>
  );
}
