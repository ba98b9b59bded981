import { FlashList } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import { useDeferredValue, useMemo, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { TextField } from '@/components/common/TextField';
import { StatusMessage } from '@/components/feedback/StatusMessage';
import { useSaveFlows } from '@/components/presets/useSaveFlows';
import type { PresetProgram } from '@/domain/presets/preset';
import { searchPresets } from '@/domain/presets/search';
import { useSession } from '@/hooks/storeHooks';
import { selectCanSave } from '@/store/session/sessionStore';
import { useLayout } from '@/theme/useLayout';

import { PresetRow } from './PresetRow';

interface PresetListProps {
  presets: PresetProgram[];
  selectedId: string;
  /** Null selects the active preset. */
  onSelect: (presetId: string | null) => void;
}

function NoMatches() {
  return (
    <View className="px-4 py-6">
      <StatusMessage
        icon={SearchX}
        tone="neutral"
        title="No matches"
        message="Try part of a name, a note or a model."
      />
    </View>
  );
}

export function PresetList({ presets, selectedId, onSelect }: PresetListProps) {
  const { isStacked, isNarrow } = useLayout();
  const { saveAsNew } = useSaveFlows();
  const canSave = useSession(selectCanSave);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const matches = useMemo(() => searchPresets(presets, deferredQuery), [presets, deferredQuery]);

  async function saveAndSelect() {
    if (!(await saveAsNew())) return;
    setQuery('');
    onSelect(null);
  }

  const saveButton = (
    <Button label="Save current as new" icon={Plus} isDisabled={!canSave} onPress={saveAndSelect} />
  );
  const clearButton = (
    <Button
      label="Clear search"
      icon={X}
      isIconOnly
      className="-mr-3"
      onPress={() => setQuery('')}
    />
  );

  return (
    <Card className="flex-1 gap-3 p-3">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <TextField
            label="Search presets"
            placeholder={isNarrow ? 'Search' : 'Search presets'}
            icon={Search}
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="search"
            value={query}
            onChangeText={setQuery}
            accessory={query !== '' && clearButton}
          />
        </View>
        {isStacked && saveButton}
      </View>
      <FlashList
        data={matches}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <PresetRow preset={item} isSelected={item.id === selectedId} onSelect={onSelect} />
        )}
        ListEmptyComponent={NoMatches}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        // By default, a preset inserted at the top would be scrolled out of view.
        maintainVisibleContentPosition={{ disabled: true }}
      />
      {!isStacked && saveButton}
    </Card>
  );
}
