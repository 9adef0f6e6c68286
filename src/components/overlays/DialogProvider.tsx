import { createContext, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { playHaptic } from '@/design-system';

import type { ButtonVariant } from '../controls/Button';
import { useUiContext } from '../useUiContext';
import { Dialog, type DialogProps } from './Dialog';

type DialogText = Pick<DialogProps, 'title' | 'message' | 'cancelLabel'>;

interface ConfirmOptions extends DialogText {
  confirmLabel: string;
  isDestructive?: boolean;
}

interface ChoiceOptions<Value> extends DialogText {
  choices: readonly { value: Value; label: string; variant?: ButtonVariant }[];
}

type ChooseOption = <const Value>(options: ChoiceOptions<Value>) => Promise<Value | null>;

const DialogContext = createContext<ChooseOption | null>(null);

/** Shows requested dialogs one at a time, in order. */
export function DialogProvider({ children }: { children: ReactNode }): ReactElement {
  const [queue, setQueue] = useState<readonly DialogProps[]>([]);

  function chooseOption<Value>({ choices, ...text }: ChoiceOptions<Value>): Promise<Value | null> {
    Keyboard.dismiss();
    return new Promise((resolve) => {
      const closeDialog = (value: Value | null): void => {
        setQueue((dialogs) => dialogs.slice(1));
        resolve(value);
      };
      const buttons = choices.map(({ value, label, variant }) => ({
        label,
        variant: variant ?? 'secondary',
        onPress: () => closeDialog(value),
      }));
      setQueue((dialogs) => [...dialogs, { ...text, buttons, onCancel: () => closeDialog(null) }]);
    });
  }

  return (
    <DialogContext value={chooseOption}>
      {children}
      {queue[0] && <Dialog {...queue[0]} />}
    </DialogContext>
  );
}

/** Returns a function that resolves to the chosen value, or to null on cancel. */
export function useChoice(): ChooseOption {
  return useUiContext(DialogContext);
}

/** Returns a function that resolves to true if the user confirms. */
export function useConfirm(): (options: ConfirmOptions) => Promise<boolean> {
  const chooseOption = useChoice();
  return async ({ confirmLabel, isDestructive, ...text }) => {
    if (isDestructive) playHaptic('warning');
    const variant = isDestructive ? 'danger' : 'primary';
    const choice = await chooseOption({
      ...text,
      choices: [{ value: true, label: confirmLabel, variant }],
    });
    return choice !== null;
  };
}
