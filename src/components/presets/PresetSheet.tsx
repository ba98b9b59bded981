import { TrueSheet } from '@lodev09/react-native-true-sheet';
import { useRef, useState } from 'react';
import { ScrollView, type TextInput, View } from 'react-native';

import { validateDetails } from '@/domain/presets/details';
import type { PresetDetails, PresetProgram } from '@/domain/presets/preset';
import { usePresets } from '@/hooks/storeHooks';
import { ThemeScope, useTheme } from '@/theme/ThemeProvider';

import { PresetForm } from './PresetForm';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Notice } from '../feedback/Notice';

interface PresetSheetProps {
  /** The preset to rename. Without it, the sheet names a new preset. */
  preset?: PresetProgram;
  /** Called after the sheet has left the screen, with null if the user cancelled. */
  onClose: (details: PresetDetails | null) => void;
}

export function PresetSheet({ preset, onClose }: PresetSheetProps) {
  const { colors } = useTheme();
  const presets = usePresets((state) => state.presets);
  const sheetRef = useRef<TrueSheet>(null);
  const scrollViewRef = useRef<ScrollView>(null);
  const nameInputRef = useRef<TextInput>(null);
  const isClosingRef = useRef(false);
  const initialDetails = { name: preset?.name ?? '', notes: preset?.notes ?? '' };
  const [details, setDetails] = useState(initialDetails);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [hasTriedToDismiss, setHasTriedToDismiss] = useState(false);

  const errors = validateDetails(
    details,
    presets.filter(({ id }) => id !== preset?.id),
  );
  const isUnchanged =
    details.name === initialDetails.name && details.notes === initialDetails.notes;

  async function closeSheet(result: PresetDetails | null) {
    isClosingRef.current = true;
    await sheetRef.current?.dismiss();
    onClose(result);
  }

  /** A swipe or Android's Back dismisses the sheet without `closeSheet`. */
  function handleDismiss() {
    if (!isClosingRef.current) onClose(null);
  }

  function submitDetails() {
    if (errors.name || errors.notes) setHasSubmitted(true);
    else void closeSheet(details);
  }

  return (
    <TrueSheet
      ref={sheetRef}
      scrollableRef={scrollViewRef}
      detents={['auto']}
      initialDetentIndex={0}
      maxContentWidth={560}
      cornerRadius={18}
      backgroundColor={colors.card}
      backgroundStyle={{ backgroundColor: colors.card }}
      dismissible={isUnchanged}
      onDidPresent={() => nameInputRef.current?.focus()}
      onDismissAttempt={() => setHasTriedToDismiss(true)}
      onDidDismiss={handleDismiss}
    >
      <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled">
        <ThemeScope className="gap-4 p-6 pt-7">
          {/* The buttons are at the top, where the keyboard cannot cover them. */}
          <View className="flex-row items-center gap-3">
            <AppText role="heading" variant="title" className="flex-1">
              {preset ? 'Rename preset' : 'New preset'}
            </AppText>
            <Button label="Cancel" onPress={() => closeSheet(null)} />
            <Button label="Save preset" variant="primary" onPress={submitDetails} />
          </View>
          {hasTriedToDismiss && (
            <Notice
              title="Discard what you typed?"
              actions={[{ label: 'Discard', onPress: () => closeSheet(null) }]}
            />
          )}
          <PresetForm
            details={details}
            errors={hasSubmitted ? errors : null}
            nameInputRef={nameInputRef}
            onChange={setDetails}
            onSubmit={submitDetails}
          />
        </ThemeScope>
      </ScrollView>
    </TrueSheet>
  );
}
