import type { ReactNode } from 'react';

import { useDialogs } from '@/hooks/useDialogs';

import { Dialog } from './Dialog';
import type { ButtonVariant } from '../common/Button';

interface Prompt {
  title: string;
  message: string;
  content?: ReactNode;
}

interface ChoicePrompt<Value> extends Prompt {
  choices: { value: Value; label: string; variant?: ButtonVariant }[];
}

interface ConfirmationPrompt extends Prompt {
  confirmLabel: string;
  isDestructive?: boolean;
}

export function usePrompts() {
  const { showDialog } = useDialogs();

  /** Adds a Cancel button to `choices`, and resolves with null if the user cancels. */
  function requestChoice<Value extends string>({
    title,
    message,
    content,
    choices,
  }: ChoicePrompt<Value>) {
    return showDialog<Value | null>((onClose) => (
      <Dialog
        title={title}
        message={message}
        onDismiss={() => onClose(null)}
        actions={[
          { label: 'Cancel', onPress: () => onClose(null) },
          ...choices.map(({ value, ...button }) => ({ ...button, onPress: () => onClose(value) })),
        ]}
      >
        {content}
      </Dialog>
    ));
  }

  async function requestConfirmation({
    confirmLabel,
    isDestructive,
    ...prompt
  }: ConfirmationPrompt) {
    const variant = isDestructive ? 'destructive' : 'primary';
    const choice = await requestChoice({
      ...prompt,
      choices: [{ value: 'confirm', label: confirmLabel, variant }],
    });
    return choice === 'confirm';
  }

  return { requestChoice, requestConfirmation };
}
