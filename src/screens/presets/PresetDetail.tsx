import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { ScrollView, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Notice } from '@/components/feedback/Notice';
import { formatDayAndTime } from '@/domain/dates';
import type { PresetProgram } from '@/domain/presets/preset';
import { useActions } from '@/hooks/appContext';
import { useHasWriteFailed } from '@/hooks/presetHooks';
import { useSession } from '@/hooks/storeHooks';
import { useDialogs } from '@/hooks/useDialogs';
import { selectCanStartOperation } from '@/store/session/sessionStore';

import { PresetDifferences } from './PresetDifferences';
import { PresetMenu } from './PresetMenu';
import { PresetSummary } from './PresetSummary';
import { useApplyFlows } from './useApplyFlows';

interface PresetDetailProps {
  preset: PresetProgram;
  onSelect: (presetId: string) => void;
}

export function PresetDetail({ preset, onSelect }: PresetDetailProps) {
  const { storePreset } = useActions().presets;
  const { showDialog } = useDialogs();
  const { applyPreset, comparePreset } = useApplyFlows(preset);
  const amplifier = useSession((session) => session.amplifier);
  const canApply = useSession(selectCanStartOperation);
  const hasWriteFailed = useHasWriteFailed(preset.id);

  function openMenu() {
    return showDialog((onClose) => (
      <PresetMenu preset={preset} onSelect={onSelect} onClose={onClose} />
    ));
  }

  return (
    <Card className="flex-1">
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerClassName="grow gap-3.5 px-5 pb-2 pt-5"
      >
        <View className="flex-row gap-3">
          <View className="flex-1">
            <AppText role="heading" variant="title">
              {preset.name}
            </AppText>
            <AppText variant="caption" color="muted">
              {preset.ampModel} · Updated {formatDayAndTime(preset.updatedAt)}
            </AppText>
          </View>
          <Button label="More actions" icon={Ellipsis} isIconOnly onPress={openMenu} />
        </View>
        {hasWriteFailed && (
          <Notice
            tone="destructive"
            title="Not saved."
            message="This is lost if the app closes."
            actions={[{ label: 'Retry', onPress: () => storePreset(preset) }]}
          />
        )}
        {preset.notes !== '' && <AppText>{preset.notes}</AppText>}
        {amplifier ? (
          <PresetDifferences preset={preset} amplifier={amplifier} />
        ) : (
          <PresetSummary preset={preset} />
        )}
      </ScrollView>
      <View className="gap-3 border-t border-border px-5 py-3">
        {!amplifier && (
          <AppText variant="caption" color="muted" className="text-center">
            Connect to an amplifier to apply or compare this preset.
          </AppText>
        )}
        <View className="flex-row gap-3">
          <Button
            label="Compare A/B"
            icon={ArrowRightLeft}
            isDisabled={!canApply}
            className="flex-1"
            onPress={comparePreset}
          />
          <Button
            label="Apply"
            variant="primary"
            isDisabled={!canApply}
            className="flex-1"
            onPress={applyPreset}
          />
        </View>
      </View>
    </Card>
  );
}
