import Diff from 'lucide-react-native/icons/diff';
import { useState } from 'react';

import type { NumberKey } from '@/domain/settings/ampSettings';
import { getNumberDefinition } from '@/domain/settings/definitions';
import { formatNumber, formatNumberWithUnit, formatRange } from '@/domain/settings/formatting';
import { requiresTypedConfirmation } from '@/domain/settings/loudness';
import { parseTypedValue, toggleSign } from '@/domain/settings/typedValue';
import { useActions, useStores } from '@/hooks/appContext';
import { useDisplayedNumber, useInputs, useIsSettingLocked } from '@/hooks/settingHooks';
import { selectDisplayedSettings } from '@/store/settings/settingsStore';

import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { TextField } from '../common/TextField';
import { ConnectionNotice } from '../feedback/ConnectionNotice';
import { Dialog } from '../feedback/Dialog';
import { usePrompts } from '../feedback/usePrompts';

interface TypedValueDialogProps {
  settingKey: NumberKey;
  onClose: () => void;
}

export function TypedValueDialog({ settingKey: key, onClose }: TypedValueDialogProps) {
  const { edits } = useActions();
  const { settingsStore } = useStores();
  const { requestConfirmation } = usePrompts();
  const definition = getNumberDefinition(key, useInputs());
  const currentValue = useDisplayedNumber(key) ?? definition.min;
  const isLocked = useIsSettingLocked(key);
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function changeText(nextText: string) {
    setText(nextText);
    setErrorMessage(null);
  }

  async function confirmValue(value: number) {
    if (!requiresTypedConfirmation({ key, value, previousValue: currentValue })) return true;
    return requestConfirmation({
      title: `Turn the volume up to ${value}?`,
      message: `It is at ${currentValue} now, so this will be much louder.`,
      confirmLabel: 'Turn it up',
    });
  }

  async function submitText() {
    if (isLocked) return;
    const result = parseTypedValue(key, text, selectDisplayedSettings(settingsStore.getState()));
    if (!result.isValid) return setErrorMessage(result.message);
    if (!(await confirmValue(result.value))) return;
    edits.changeSetting(key, result.value);
    onClose();
  }

  return (
    <Dialog
      title={definition.label}
      message={`Now ${formatNumberWithUnit(currentValue, definition)}. The range is ${formatRange(definition)}.`}
      onDismiss={onClose}
      actions={[
        { label: 'Cancel', onPress: onClose },
        { label: 'Set', variant: 'primary', isDisabled: isLocked, onPress: submitText },
      ]}
    >
      <TextField
        label={definition.label}
        isNumeric
        autoFocus
        inputMode="decimal"
        submitBehavior="submit"
        placeholder={formatNumber(currentValue, definition)}
        value={text}
        errorMessage={errorMessage}
        onChangeText={changeText}
        onSubmitEditing={() => void submitText()}
        accessory={
          <>
            <AppText color="muted">{definition.unit}</AppText>
            {definition.min < 0 && (
              <Button
                label="Switch sign"
                icon={Diff}
                isIconOnly
                onPress={() => changeText(toggleSign(text))}
              />
            )}
          </>
        }
      />
      <ConnectionNotice />
    </Dialog>
  );
}
