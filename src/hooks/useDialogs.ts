import { createContext, type ReactNode, use } from 'react';

export interface Dialogs {
  /** Mounts `dialog` above all open dialogs, and returns the function that unmounts it. */
  openDialog: (dialog: ReactNode) => () => void;
  /** Opens a dialog, and resolves with the result that the dialog passes to `onClose`. */
  showDialog: <Result = void>(
    renderDialog: (onClose: (result: Result) => void) => ReactNode,
  ) => Promise<Result>;
}

export const DialogContext = createContext<Dialogs | null>(null);

export function useDialogs(): Dialogs {
  const dialogs = use(DialogContext);
  if (!dialogs) throw new Error('DialogContext has no provider');
  return dialogs;
}
