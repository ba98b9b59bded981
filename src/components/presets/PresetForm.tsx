import type { ComponentProps, Ref } from 'react';
import { type TextInput, View } from 'react-native';

import {
  countCharacters,
  type DetailErrors,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
} from '@/domain/presets/details';
import type { PresetDetails } from '@/domain/presets/preset';

import { AppText } from '../common/AppText';
import { SectionLabel } from '../common/SectionLabel';
import { TextField } from '../common/TextField';

type CountedFieldProps = ComponentProps<typeof TextField> & {
  value: string;
  characterLimit: number;
};

/** Shows the limit instead of enforcing it, so that pasted text is never cut off. */
function CountedField({ characterLimit, ...props }: CountedFieldProps) {
  const characterCount = countCharacters(props.value.trim());
  return (
    <View className="gap-2">
      <View aria-hidden className="flex-row justify-between">
        <SectionLabel>{props.label}</SectionLabel>
        <AppText
          variant="numberSmall"
          color={characterCount > characterLimit ? 'destructive' : 'muted'}
        >
          {characterCount}/{characterLimit}
        </AppText>
      </View>
      <TextField {...props} />
    </View>
  );
}

interface PresetFormProps {
  details: PresetDetails;
  errors: DetailErrors | null;
  nameInputRef: Ref<TextInput>;
  onChange: (details: PresetDetails) => void;
  onSubmit: () => void;
}

export function PresetForm({ details, errors, nameInputRef, onChange, onSubmit }: PresetFormProps) {
  return (
    <>
      <CountedField
        ref={nameInputRef}
        label="Name"
        placeholder="Living room"
        characterLimit={MAX_NAME_LENGTH}
        returnKeyType="done"
        value={details.name}
        errorMessage={errors?.name}
        onChangeText={(name) => onChange({ ...details, name })}
        onSubmitEditing={onSubmit}
      />
      <CountedField
        label="Notes"
        placeholder="Speakers, placement, anything to remember"
        characterLimit={MAX_NOTES_LENGTH}
        multiline
        value={details.notes}
        errorMessage={errors?.notes}
        onChangeText={(notes) => onChange({ ...details, notes })}
      />
    </>
  );
}
