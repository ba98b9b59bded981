import { useState } from 'react';

import { Checkbox } from '@/components/controls/Checkbox';
import { Dialog } from '@/components/feedback/Dialog';
import { Notice } from '@/components/feedback/Notice';
import { formatCount } from '@/domain/formatCount';
import { useActions } from '@/hooks/appContext';
import { usePresets } from '@/hooks/storeHooks';
import { selectRecordCount } from '@/store/presets/presetStore';

export function ResetAppDialog({ onClose }: { onClose: () => void }) {
  const { reset } = useActions();
  const recordCount = usePresets(selectRecordCount);
  const isCountKnown = usePresets((state) => state.loadStatus === 'loaded');
  const [shouldDeletePresets, setShouldDeletePresets] = useState(false);

  function confirmReset() {
    onClose();
    void reset.resetApp({ shouldDeletePresets });
  }

  return (
    <Dialog
      title="Reset the app?"
      message="Appearance, haptics and the last module return to their defaults."
      onDismiss={onClose}
      actions={[
        { label: 'Cancel', onPress: onClose },
        {
          label: 'Reset app',
          variant: shouldDeletePresets ? 'destructive' : 'primary',
          onPress: confirmReset,
        },
      ]}
    >
      <Checkbox
        label="Also delete presets"
        isChecked={shouldDeletePresets}
        onChange={setShouldDeletePresets}
      />
      {shouldDeletePresets && (
        <Notice
          tone="destructive"
          title={`${isCountKnown ? formatCount(recordCount, 'preset') : 'All presets'} will be deleted.`}
          message="There is no other copy."
        />
      )}
    </Dialog>
  );
}
