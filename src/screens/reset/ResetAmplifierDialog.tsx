import Bookmark from 'lucide-react-native/icons/bookmark';

import { ConnectionNotice } from '@/components/feedback/ConnectionNotice';
import { Dialog } from '@/components/feedback/Dialog';
import { Notice } from '@/components/feedback/Notice';
import { useSaveFlows } from '@/components/presets/useSaveFlows';
import { useActions } from '@/hooks/appContext';
import { useActivePreset, useHasWriteFailed } from '@/hooks/presetHooks';
import { useSession } from '@/hooks/storeHooks';
import { selectCanStartOperation } from '@/store/session/sessionStore';

export function ResetAmplifierDialog({ onClose }: { onClose: () => void }) {
  const { reset } = useActions();
  const { saveTuning } = useSaveFlows();
  const ampModel = useSession((session) => session.amplifier?.ampModel);
  const canReset = useSession(selectCanStartOperation);
  const activePreset = useActivePreset();
  const hasWriteFailed = useHasWriteFailed(activePreset?.id);
  const isDirty = useSession((session) => session.dirty);
  // Tuning that was already on the amplifier is unsaved too, although it has no edits.
  const hasUnsavedTuning = isDirty || hasWriteFailed || !activePreset;

  function confirmReset() {
    onClose();
    void reset.resetAmplifier();
  }

  return (
    <Dialog
      title={`Reset the ${ampModel}?`}
      message="Every setting returns to its factory value. This can’t be undone."
      onDismiss={onClose}
      actions={[
        { label: 'Cancel', onPress: onClose },
        {
          label: 'Reset amplifier',
          variant: 'destructive',
          isDisabled: !canReset,
          onPress: confirmReset,
        },
      ]}
    >
      <Notice
        title="It may get louder."
        message="The volume and the max output limiter return to their factory values too."
      />
      {hasUnsavedTuning && (
        <Notice
          icon={Bookmark}
          tone="accent"
          title="This tuning isn’t saved."
          actions={[{ label: 'Save first', onPress: saveTuning }]}
        />
      )}
      <ConnectionNotice />
    </Dialog>
  );
}
