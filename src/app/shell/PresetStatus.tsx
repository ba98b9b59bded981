import Bookmark from 'lucide-react-native/icons/bookmark';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { ScalePressable } from '@/components/common/ScalePressable';
import { useSaveFlows } from '@/components/presets/useSaveFlows';
import { useActivePreset, useHasWriteFailed } from '@/hooks/presetHooks';
import { useSession } from '@/hooks/storeHooks';
import { selectCanSave, selectIsUpdating } from '@/store/session/sessionStore';
import { joinClasses } from '@/theme/joinClasses';
import { useLayout } from '@/theme/useLayout';

export function PresetStatus({ onOpenPresets }: { onOpenPresets: () => void }) {
  const { isNarrow } = useLayout();
  const { saveTuning } = useSaveFlows();
  const preset = useActivePreset();
  const hasWriteFailed = useHasWriteFailed(preset?.id);
  const isDirty = useSession((session) => session.dirty);
  const isUpdating = useSession(selectIsUpdating);
  const canSave = useSession(selectCanSave);
  const name = preset?.name ?? 'No preset';
  return (
    <View className="shrink flex-row items-center gap-2">
      <ScalePressable
        aria-label={[name, hasWriteFailed && 'not saved', isDirty && 'edited']
          .filter(Boolean)
          .join(', ')}
        accessibilityHint="Opens Presets"
        disabled={isUpdating}
        onPress={onOpenPresets}
        className={isNarrow ? 'flex-1' : 'shrink'}
        surfaceClassName={joinClasses(
          'min-h-11 flex-row items-center gap-2 rounded-control border border-border bg-card px-4',
          isUpdating && 'opacity-40',
        )}
      >
        <Icon icon={Bookmark} color="muted" size={18} />
        <AppText
          variant="strong"
          color={preset ? 'foreground' : 'muted'}
          numberOfLines={1}
          className="shrink"
        >
          {name}
        </AppText>
        {hasWriteFailed && <Badge label="Not saved" tone="destructive" />}
        {isDirty && <Badge label="Edited" tone="warning" />}
      </ScalePressable>
      {isDirty && (
        <Button label="Save" variant="primary" isDisabled={!canSave} onPress={saveTuning} />
      )}
    </View>
  );
}
