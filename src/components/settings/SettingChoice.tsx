import type { ChoiceKey } from '@/domain/settings/ampSettings';
import { getChoiceDefinition } from '@/domain/settings/definitions';
import { useActions } from '@/hooks/appContext';
import { useInputs, useIsSettingLocked, useSetting } from '@/hooks/settingHooks';

import { type Segment, SegmentedControl } from '../controls/SegmentedControl';

interface SettingChoiceProps {
  settingKey: ChoiceKey;
  /** Replaces the definition's options, to add icons. */
  segments?: Segment<string | number>[];
  isDisabled?: boolean;
  hasSmallText?: boolean;
}

export function SettingChoice({
  settingKey,
  segments,
  isDisabled = false,
  hasSmallText,
}: SettingChoiceProps) {
  const { edits } = useActions();
  const { label, options } = getChoiceDefinition(settingKey, useInputs());
  const value = useSetting(settingKey);
  const isLocked = useIsSettingLocked(settingKey);
  if (value === undefined) return null;
  return (
    <SegmentedControl
      label={label}
      segments={segments ?? options}
      value={value}
      isDisabled={isDisabled || isLocked}
      hasSmallText={hasSmallText}
      onChange={(nextValue) => edits.changeSetting(settingKey, nextValue)}
    />
  );
}
