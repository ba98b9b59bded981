import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Save from 'lucide-react-native/icons/save';
import Trash from 'lucide-react-native/icons/trash';
import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { ScalePressable } from '@/components/common/ScalePressable';
import { Dialog } from '@/components/feedback/Dialog';
import { usePrompts } from '@/components/feedback/usePrompts';
import { PresetSheet } from '@/components/presets/PresetSheet';
import { SettingRow } from '@/components/settings/SettingRow';
import type { PresetDetails, PresetProgram } from '@/domain/presets/preset';
import { useActions } from '@/hooks/appContext';
import { useSession } from '@/hooks/storeHooks';
import { useDialogs } from '@/hooks/useDialogs';
import { selectCanSave } from '@/store/session/sessionStore';
import { joinClasses } from '@/theme/joinClasses';

interface MenuItem extends ComponentProps<typeof SettingRow> {
  isDisabled?: boolean;
  runAction: () => Promise<void>;
}

interface PresetMenuProps {
  preset: PresetProgram;
  onSelect: (presetId: string) => void;
  onClose: () => void;
}

export function PresetMenu({ preset, onSelect, onClose }: PresetMenuProps) {
  const { presets, save } = useActions();
  const { showDialog } = useDialogs();
  const { requestConfirmation } = usePrompts();
  const canSave = useSession(selectCanSave);
  const ampModel = useSession((session) => session.amplifier?.ampModel);

  async function overwritePreset() {
    const isConfirmed = await requestConfirmation({
      title: `Overwrite “${preset.name}”?`,
      message: `Its saved ${preset.ampModel} settings will be replaced with the ${ampModel}’s current ones.`,
      confirmLabel: 'Overwrite',
    });
    if (isConfirmed) await save.overwriteWithCurrent(preset);
  }

  async function renamePreset() {
    const details = await showDialog<PresetDetails | null>((closeSheet) => (
      <PresetSheet preset={preset} onClose={closeSheet} />
    ));
    if (details) await presets.renamePreset(preset.id, details);
  }

  async function duplicatePreset() {
    const copy = await presets.duplicatePreset(preset);
    if (copy) onSelect(copy.id);
  }

  async function deletePreset() {
    const isConfirmed = await requestConfirmation({
      title: `Delete “${preset.name}”?`,
      message: 'This can’t be undone. The amplifier stays as it is.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) await presets.deletePreset(preset);
  }

  const items: MenuItem[] = [
    {
      icon: Save,
      title: 'Overwrite with current',
      description: 'Replace its settings with the amplifier’s.',
      isDisabled: !canSave,
      runAction: overwritePreset,
    },
    {
      icon: Pencil,
      title: 'Rename',
      description: 'Edit its name and notes.',
      runAction: renamePreset,
    },
    {
      icon: Copy,
      title: 'Duplicate',
      description: 'Make a copy to work from.',
      runAction: duplicatePreset,
    },
    {
      icon: Trash,
      tone: 'destructive',
      title: 'Delete',
      description: 'Remove it from this tablet.',
      runAction: deletePreset,
    },
  ];

  return (
    <Dialog
      title={preset.name}
      onDismiss={onClose}
      actions={[{ label: 'Close', onPress: onClose }]}
    >
      <View>
        {items.map(({ isDisabled, runAction, ...row }) => (
          <ScalePressable
            key={row.title}
            aria-label={row.title}
            disabled={isDisabled}
            onPress={() => {
              onClose();
              void runAction();
            }}
            className="border-t border-border"
            surfaceClassName={joinClasses('py-3', isDisabled && 'opacity-40')}
          >
            <SettingRow {...row} />
          </ScalePressable>
        ))}
      </View>
    </Dialog>
  );
}
