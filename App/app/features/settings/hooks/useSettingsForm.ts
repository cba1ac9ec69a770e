import { useNavigation } from '@react-navigation/native';
import type { FieldValues } from 'react-hook-form';

import { notify } from '@app/components/Notice';
import {
  type ServerForm,
  type ServerFormOptions,
  useServerForm,
} from '@app/hooks/useServerForm';

/** The form of a SettingsEditor. Once it is sent, it shows the notice and leaves its screen. */
export function useSettingsForm<
  Values extends FieldValues,
  Parsed extends FieldValues,
  Reply,
>({
  notice,
  send,
  ...options
}: Omit<ServerFormOptions<Values, Parsed>, 'send'> & {
  send: (values: Parsed, changed: Partial<Parsed>) => Promise<Reply>;
  notice: string | ((reply: Reply) => string);
}): ServerForm<Values, Parsed> {
  const navigation = useNavigation();
  return useServerForm({
    ...options,
    async send(values, changed) {
      const reply = await send(values, changed);
      notify(typeof notice === 'string' ? notice : notice(reply));
      navigation.goBack();
    },
  });
}
