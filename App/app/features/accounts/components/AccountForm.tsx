import { StyleSheet, View } from 'react-native';
import type { ReactElement, ReactNode } from 'react';

import { Banner } from '@app/components/Banner';
import { Button } from '@app/components/Button';
import { space } from '@app/theme';

import type { Submission } from '../hooks/useAccountForm';

interface AccountFormProps {
  form: Submission;
  submitLabel: string;
  children?: ReactNode;
}

export function AccountForm({
  form: { submit, busy, failure },
  submitLabel,
  children,
}: AccountFormProps): ReactElement {
  return (
    // In a browser this role makes a real <form>, which password managers look for.
    <View role="form" style={styles.form}>
      {children}
      {failure !== null && <Banner tone="wrong" message={failure} />}
      <Button large label={submitLabel} busy={busy} onPress={submit} />
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: space.lg } });
