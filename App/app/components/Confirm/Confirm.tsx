import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useId,
  useLayoutEffect,
  useMemo,
  useState,
} from 'react';

import {
  ConfirmDialog,
  type ConfirmDialogProps,
  type Question,
} from './ConfirmDialog';

interface Controls {
  confirm: (question: Question) => Promise<boolean>;
  /** Returns the function that removes it again. */
  addOutlet: (outletId: string) => () => void;
}

const ControlsContext = createContext<Controls | null>(null);
const OpenDialogContext = createContext<{
  dialog: ConfirmDialogProps;
  outletId: string | undefined;
} | null>(null);

/** Shows the questions that its descendants ask. `Alert` would do nothing in a browser. */
export function ConfirmProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [dialog, setDialog] = useState<ConfirmDialogProps | null>(null);
  const [outletIds, setOutletIds] = useState<string[]>([]);
  const controls = useMemo<Controls>(
    () => ({
      confirm: question =>
        new Promise(resolve => {
          setDialog({
            ...question,
            onAnswer(confirmed) {
              setDialog(null);
              resolve(confirmed);
            },
          });
        }),
      addOutlet(outletId) {
        setOutletIds(ids => [...ids, outletId]);
        return () => setOutletIds(ids => ids.filter(id => id !== outletId));
      },
    }),
    [],
  );

  return (
    <ControlsContext value={controls}>
      <OpenDialogContext
        value={dialog && { dialog, outletId: outletIds.at(-1) }}
      >
        {children}
      </OpenDialogContext>
      {dialog && outletIds.length === 0 && <ConfirmDialog {...dialog} />}
    </ControlsContext>
  );
}

function useControls(): Controls {
  const controls = use(ControlsContext);
  if (!controls) throw new Error('Questions need a ConfirmProvider above them');
  return controls;
}

/** `if (await confirm({ title, message, confirmLabel })) …` */
export function useConfirm(): Controls['confirm'] {
  return useControls().confirm;
}

/** Put one in every modal: iOS presents a question over a modal only from inside it. */
export function ConfirmOutlet(): ReactElement | null {
  const outletId = useId();
  const { addOutlet } = useControls();
  const open = use(OpenDialogContext);
  useLayoutEffect(() => addOutlet(outletId), [addOutlet, outletId]);
  return open?.outletId === outletId ? (
    <ConfirmDialog {...open.dialog} />
  ) : null;
}
