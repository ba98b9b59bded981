import Bookmark from 'lucide-react-native/icons/bookmark';

import { Dialog } from '@/components/feedback/Dialog';
import { Notice } from '@/components/feedback/Notice';
import { useSaveFlows } from '@/components/presets/useSaveFlows';
import { useActions } from '@/hooks/appContext';
import { useSession } from '@/hooks/storeHooks';

export function AmplifierChangeDialog() {
  const { dismissAmplifierChange } = useActions().connection;
  const { saveAsNew } = useSaveFlows();
  const amplifier = useSession((session) => session.amplifier);
  const hasUnsavedTuning = useSession((session) => session.amplifierChange?.hasUnsavedTuning);
  const content = {
    title: 'This is another amplifier',
    message: `The module is now in the ${amplifier?.ampModel} with serial ${amplifier?.ampSerial}. Faceplate read its settings and changed nothing.`,
  };

  async function saveAndDismiss() {
    if (await saveAsNew()) dismissAmplifierChange();
  }

  if (!hasUnsavedTuning) {
    return (
      <Dialog
        {...content}
        actions={[{ label: 'Continue', variant: 'primary', onPress: dismissAmplifierChange }]}
      />
    );
  }
  return (
    <Dialog
      {...content}
      actions={[
        { label: 'Don’t save', onPress: dismissAmplifierChange },
        { label: 'Save as preset', variant: 'primary', onPress: saveAndDismiss },
      ]}
    >
      <Notice icon={Bookmark} title="Your tuning of the previous amplifier isn’t saved." />
    </Dialog>
  );
}
