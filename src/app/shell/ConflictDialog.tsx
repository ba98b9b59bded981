import { View } from 'react-native';

import { SectionLabel } from '@/components/common/SectionLabel';
import { Dialog } from '@/components/feedback/Dialog';
import { LoudnessWarning } from '@/components/feedback/LoudnessWarning';
import { ChangeList } from '@/components/settings/ChangeList';
import { formatCount } from '@/domain/formatCount';
import { findLoudChanges } from '@/domain/settings/loudness';
import { diffSettings } from '@/domain/settings/operations';
import { useActions } from '@/hooks/appContext';
import { useConfirmedSettings } from '@/hooks/settingHooks';
import { useSession } from '@/hooks/storeHooks';

/** It appears unprompted, so a stray tap or Back must not dismiss it and discard the user's values. */
export function ConflictDialog() {
  const { keepAmplifierSettings, restoreSessionSettings } = useActions().conflict;
  const conflict = useSession((session) => session.conflict);
  const confirmedSettings = useConfirmedSettings();
  if (!conflict) return null;

  const { sessionSettings, isRestoring } = conflict;
  const changes = diffSettings(confirmedSettings, sessionSettings);
  return (
    <Dialog
      title="Which settings do you want?"
      message={
        isRestoring
          ? 'Restoring your settings.'
          : `${formatCount(changes.length, 'setting')} changed while Faceplate was disconnected.`
      }
      footer={
        <LoudnessWarning
          title="If you restore yours:"
          loudChanges={findLoudChanges(confirmedSettings, sessionSettings)}
        />
      }
      actions={[
        { label: 'Restore mine', isDisabled: isRestoring, onPress: restoreSessionSettings },
        {
          label: 'Use the amplifier’s',
          variant: 'primary',
          isDisabled: isRestoring,
          onPress: keepAmplifierSettings,
        },
      ]}
    >
      <View className="gap-2">
        <View className="flex-row justify-end">
          <SectionLabel>Amplifier</SectionLabel>
          <View className="w-[119px] items-end">
            <SectionLabel>Mine</SectionLabel>
          </View>
        </View>
        <ChangeList changes={changes} />
      </View>
    </Dialog>
  );
}
