import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { useActions } from '@/hooks/appContext';
import { useHistory, useSession } from '@/hooks/storeHooks';
import { selectCanStartOperation, selectHasAmplifier } from '@/store/session/sessionStore';
import { joinClasses } from '@/theme/joinClasses';
import { useLayout } from '@/theme/useLayout';

import { ConnectionStatus } from './ConnectionStatus';
import { PresetStatus } from './PresetStatus';
import type { ShellNavigation } from '../tabs';

function HistoryButtons() {
  const { undoStep, redoStep } = useActions().history;
  const isAvailable = useSession(selectCanStartOperation);
  const canUndo = useHistory((history) => history.undoSteps.length > 0);
  const canRedo = useHistory((history) => history.redoSteps.length > 0);
  return (
    <View className="flex-row gap-2">
      <Button
        label="Undo"
        icon={Undo2}
        isIconOnly
        isDisabled={!isAvailable || !canUndo}
        onPress={undoStep}
      />
      <Button
        label="Redo"
        icon={Redo2}
        isIconOnly
        isDisabled={!isAvailable || !canRedo}
        onPress={redoStep}
      />
    </View>
  );
}

export function Header({ activeTab, onOpenTab }: ShellNavigation) {
  const { isNarrow, isShort } = useLayout();
  const hasAmplifier = useSession(selectHasAmplifier);
  const presetStatus = hasAmplifier && <PresetStatus onOpenPresets={() => onOpenTab('Presets')} />;
  return (
    <View className={joinClasses('gap-3 px-6', isShort ? 'py-2' : 'pb-4 pt-[22px]')}>
      <View className="flex-row items-center justify-between gap-4">
        <View>
          <AppText role="heading" variant="screenTitle">
            {activeTab}
          </AppText>
          <ConnectionStatus />
        </View>
        <View className="flex-1 flex-row items-center justify-end gap-4">
          {hasAmplifier && <HistoryButtons />}
          {!isNarrow && presetStatus}
        </View>
      </View>
      {isNarrow && presetStatus}
    </View>
  );
}
