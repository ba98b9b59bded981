import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { ScalePressable } from '@/components/common/ScalePressable';
import { CurveThumbnail } from '@/components/graphs/CurveThumbnail';
import { formatDay } from '@/domain/dates';
import type { PresetProgram } from '@/domain/presets/preset';
import { useHasWriteFailed } from '@/hooks/presetHooks';
import { useSession } from '@/hooks/storeHooks';
import { joinClasses } from '@/theme/joinClasses';

interface PresetRowProps {
  preset: PresetProgram;
  isSelected: boolean;
  onSelect: (presetId: string) => void;
}

export function PresetRow({ preset, isSelected, onSelect }: PresetRowProps) {
  const isActive = useSession((session) => session.activePresetId === preset.id);
  const hasWriteFailed = useHasWriteFailed(preset.id);
  const subtitle = `${preset.ampModel} · ${formatDay(preset.updatedAt)}`;
  const statusLabel = hasWriteFailed ? 'Not saved' : isActive && 'Active';
  return (
    <ScalePressable
      aria-label={[preset.name, subtitle, statusLabel, preset.notes].filter(Boolean).join(', ')}
      accessibilityHint="Shows this preset"
      aria-selected={isSelected}
      onPress={() => onSelect(preset.id)}
      surfaceClassName={joinClasses(
        'flex-row items-center gap-3 rounded-control px-3 py-3.5',
        isSelected ? 'bg-control' : 'bg-card',
      )}
    >
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <AppText variant="strong" numberOfLines={2} className="shrink">
            {preset.name}
          </AppText>
          {statusLabel && (
            <Badge label={statusLabel} tone={hasWriteFailed ? 'destructive' : 'accent'} />
          )}
        </View>
        <AppText variant="caption" color="muted" numberOfLines={1}>
          {subtitle}
        </AppText>
        {preset.notes !== '' && (
          <AppText variant="caption" color="muted" numberOfLines={1}>
            {preset.notes}
          </AppText>
        )}
      </View>
      <CurveThumbnail curve={preset.eqCurve} isHighlighted={isSelected} />
    </ScalePressable>
  );
}
