import { ScrollView, View } from 'react-native';
import type { ReactElement } from 'react';

import { i18n } from '@stowshot/data';

import { Button } from '@app/components/Button';
import { Overlay } from '@app/components/Overlay';
import { Text } from '@app/components/Text';
import { makeStyles, radius, size, space } from '@app/theme';

export interface Question {
  title: string;
  message: string;
  /** Names what will happen, such as "Delete". */
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface ConfirmDialogProps extends Question {
  onAnswer: (confirmed: boolean) => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = i18n.t('Cancel'),
  destructive,
  onAnswer,
}: ConfirmDialogProps): ReactElement {
  const styles = useStyles();
  return (
    <Overlay label={title} placement="center" onClose={() => onAnswer(false)}>
      <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
        <Text variant="title" heading={2}>
          {title}
        </Text>
        <Text color="muted">{message}</Text>
        <View style={styles.answers}>
          <Button
            kind="secondary"
            label={cancelLabel}
            onPress={() => onAnswer(false)}
            style={styles.answer}
          />
          <Button
            kind={destructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            onPress={() => onAnswer(true)}
            style={styles.answer}
          />
        </View>
      </ScrollView>
    </Overlay>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: size.dialog,
    borderRadius: radius.xl,
    backgroundColor: colors.card,
  },
  content: { padding: space.xl, gap: space.sm },
  answers: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    marginTop: space.lg,
  },
  answer: { flexGrow: 1, minWidth: '45%' },
}));
