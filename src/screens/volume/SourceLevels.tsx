import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { INPUT_ICONS } from '@/components/settings/inputIcons';
import { KnobRow } from '@/components/settings/KnobRow';
import { getSourceLevelKey } from '@/domain/settings/ampSettings';
import { useInputs, useSetting } from '@/hooks/settingHooks';
import { useAnnouncement } from '@/hooks/useAnnouncement';

/** Edits any input's level pair without switching the amplifier to that input. */
export function SourceLevels() {
  const inputs = useInputs();
  const selectedInputId = useSetting('input');
  const [inputIndex, setInputIndex] = useState(
    inputs.findIndex(({ id }) => id === selectedInputId),
  );
  const input = inputs.at(inputIndex % inputs.length);
  useAnnouncement(input && `Levels for ${input.label}`);
  if (!input) return null;

  return (
    <>
      <View className="mt-1 flex-row items-center rounded-control bg-control">
        <Button
          label="Previous source"
          icon={ChevronLeft}
          isIconOnly
          onPress={() => setInputIndex(inputIndex - 1)}
        />
        <View className="flex-1 flex-row items-center justify-center gap-2">
          <Icon icon={INPUT_ICONS[input.kind]} color="muted" size={18} />
          <AppText variant="strong" numberOfLines={1} className="shrink">
            {input.label}
          </AppText>
          {input.id === selectedInputId && <Badge label="Selected" />}
        </View>
        <Button
          label="Next source"
          icon={ChevronRight}
          isIconOnly
          onPress={() => setInputIndex(inputIndex + 1)}
        />
      </View>
      <KnobRow
        settingKeys={[getSourceLevelKey(input.id, 'left'), getSourceLevelKey(input.id, 'right')]}
      />
    </>
  );
}
