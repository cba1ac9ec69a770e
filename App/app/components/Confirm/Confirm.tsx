import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useCallback,
  useState,
} from 'react';

import {
  ConfirmDialog,
  type ConfirmDialogProps,
  type Question,
} from './ConfirmDialog';

type Confirm = (question: Question) => Promise<boolean>;

const ConfirmContext = createContext<Confirm | null>(null);

/** Shows the questions that its descendants ask. `Alert` would do nothing in a browser. */
export function ConfirmProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [dialog, setDialog] = useState<ConfirmDialogProps | null>(null);
  const confirm = useCallback<Confirm>(
    question =>
      new Promise(resolve => {
        setDialog({
          ...question,
          onAnswer(confirmed) {
            setDialog(null);
            resolve(confirmed);
          },
        });
      }),
    [],
  );

  return (
    <ConfirmContext value={confirm}>
      {children}
      {dialog && <ConfirmDialog {...dialog} />}
    </ConfirmContext>
  );
}

/** `if (await confirm({ title, message, confirmLabel })) …` */
export function useConfirm(): Confirm {
  const confirm = use(ConfirmContext);
  if (!confirm) throw new Error('Questions need a ConfirmProvider above them');
  return confirm;
}
