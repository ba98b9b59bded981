import { Notice } from '@/components/feedback/Notice';
import { formatCount } from '@/domain/formatCount';
import { useActions } from '@/hooks/appContext';
import { usePresets } from '@/hooks/storeHooks';

export function StorageNotices() {
  const { loadPresets } = useActions().presets;
  const isIncomplete = usePresets(
    ({ loadStatus, presets }) => loadStatus === 'failed' && presets.length > 0,
  );
  const corruptCount = usePresets((state) => state.corruptCount);
  const newerCount = usePresets((state) => state.newerCount);
  return (
    <>
      {isIncomplete && (
        <Notice
          title="Your earlier presets couldn’t be read."
          message="They are still on this tablet."
          actions={[{ label: 'Try again', onPress: loadPresets }]}
        />
      )}
      {corruptCount > 0 && (
        <Notice
          title={`${formatCount(corruptCount, 'damaged preset')} can’t be opened.`}
          message="Nothing was deleted."
        />
      )}
      {newerCount > 0 && (
        <Notice
          title={`${formatCount(newerCount, 'preset')} from a newer Faceplate can’t be opened.`}
          message="Update the app. Nothing was deleted."
        />
      )}
    </>
  );
}
