import type { ReactNode } from 'react';

import { useDialogs } from '@/hooks/useDialogs';

import { Dialog } from './Dialog';
import type { ButtonVariant } from '../common/Button';

interface Confirmation {
  title: string;
  message: string;
  content?: ReactNode;
  confirmLabel: string;
  confirmVariant?: ButtonVariant;
}

/** Returns a function that opens a confirmation dialog and resolves with the user's answer. */
export function useConfirmation() {
  const { showDialog } = useDialogs();
  return ({ title, message, content, confirmLabel, confirmVariant = 'primary' }: Confirmation) =>
    showDialog<boolean>((onClose) => (
      <Dialog
        title={title}
        message={message}
        onDismiss={() => onClose(false)}
        actions={[
          { label: 'Cancel', onPress: () => onClose(false) },
          { label: confirmLabel, variant: confirmVariant, onPress: () => onClose(true) },
        ]}
      >
        {content}
      </Dialog>
    ));
}
