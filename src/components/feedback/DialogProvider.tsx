import { type Dispatch, type ReactNode, type SetStateAction, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { DialogContext, type Dialogs } from '@/hooks/useDialogs';

interface DialogEntry {
  id: number;
  dialog: ReactNode;
}

function createDialogs(setEntries: Dispatch<SetStateAction<DialogEntry[]>>): Dialogs {
  let lastId = 0;

  function openDialog(dialog: ReactNode) {
    // KeyboardAvoidingView does not avoid a keyboard that is already open when it mounts.
    Keyboard.dismiss();
    lastId += 1;
    const entry = { id: lastId, dialog };
    setEntries((entries) => [...entries, entry]);
    return () => setEntries((entries) => entries.filter((other) => other !== entry));
  }

  return {
    openDialog,
    showDialog: (renderDialog) =>
      new Promise((resolve) => {
        const closeDialog = openDialog(
          renderDialog((result) => {
            closeDialog();
            resolve(result);
          }),
        );
      }),
  };
}

/** Renders the open dialogs above `children`. Only the top one is visible and accessible. */
export function DialogProvider({ children }: { children: ReactNode }) {
  const [entries, setEntries] = useState<DialogEntry[]>([]);
  const [dialogs] = useState(() => createDialogs(setEntries));
  return (
    <DialogContext value={dialogs}>
      <View aria-hidden={entries.length > 0} collapsable={false} className="flex-1">
        {children}
      </View>
      {entries.map(({ id, dialog }, index) => {
        const isCovered = index < entries.length - 1;
        return (
          <View
            key={id}
            aria-hidden={isCovered}
            collapsable={false}
            className="absolute inset-0"
            style={{ opacity: isCovered ? 0 : 1 }}
          >
            {dialog}
          </View>
        );
      })}
    </DialogContext>
  );
}
