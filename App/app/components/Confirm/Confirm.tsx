import {
  type ContextType,
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useCallback,
  useState,
} from 'react';
import { NavigationContainerRefContext } from '@react-navigation/native';

import { ConfirmDialog, type Question } from './ConfirmDialog';

type Confirm = (question: Question) => Promise<boolean>;
type Ask = (
  question: Question,
  navigation: ContextType<typeof NavigationContainerRefContext>,
) => Promise<boolean>;

const ConfirmContext = createContext<Ask | null>(null);

/** Shows the questions that its descendants ask. `Alert` would do nothing in a browser. */
export function ConfirmProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [dialog, setDialog] = useState<ReactElement | null>(null);
  const ask = useCallback<Ask>(
    (question, navigation) =>
      new Promise(resolve => {
        setDialog(
          // The dialog is drawn outside the navigation, which it needs in order to close with its screen.
          <NavigationContainerRefContext value={navigation}>
            <ConfirmDialog
              {...question}
              onAnswer={confirmed => {
                setDialog(null);
                resolve(confirmed);
              }}
            />
          </NavigationContainerRefContext>,
        );
      }),
    [],
  );

  return (
    <ConfirmContext value={ask}>
      {children}
      {dialog}
    </ConfirmContext>
  );
}

/** `if (await confirm({ title, message, confirmLabel })) …` */
export function useConfirm(): Confirm {
  const ask = use(ConfirmContext);
  const navigation = use(NavigationContainerRefContext);
  if (!ask) throw new Error('Questions need a ConfirmProvider above them');
  return useCallback(question => ask(question, navigation), [ask, navigation]);
}
