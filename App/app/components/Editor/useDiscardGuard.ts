import { use, useCallback, useEffect, useRef } from 'react';
import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { i18n } from '@stowshot/data';

import { type Question, useConfirm } from '@app/components/Confirm';
import { DeviceContext } from '@app/device';

/** Runs work, such as saving, that may leave the screen without the question. */
export type WithoutAsking = (work: () => unknown) => Promise<void>;

const unsavedChanges = (): Question => ({
  title: i18n.t('Discard changes?'),
  message: i18n.t('What you changed here has not been saved.'),
  confirmLabel: i18n.t('Discard'),
  cancelLabel: i18n.t('Keep editing'),
  destructive: true,
});

/** While `dirty`, asks before the screen is left: by a button, a gesture, Back or closing the tab. */
export function useDiscardGuard(
  dirty: boolean,
  question: () => Question = unsavedChanges,
): WithoutAsking {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const device = use(DeviceContext);
  const excused = useRef(false);

  usePreventRemove(dirty, ({ data }) => {
    if (excused.current) return navigation.dispatch(data.action);
    void confirm(question()).then(
      discard => discard && navigation.dispatch(data.action),
    );
  });

  useEffect(
    () => (dirty ? device?.askBeforeClosing?.() : undefined),
    [device, dirty],
  );

  return useCallback(async work => {
    excused.current = true;
    try {
      await work();
    } finally {
      excused.current = false;
    }
  }, []);
}
