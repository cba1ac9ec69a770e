import { View } from 'react-native';
import type { ReactElement } from 'react';

import { i18n, tagValueError } from '@stowshot/data';

import { Button } from '@app/components/Button';
import { InlineMessage } from '@app/components/InlineMessage';
import { NumberText } from '@app/components/NumberText';
import { Text } from '@app/components/Text';
import { makeStyles, radius, space } from '@app/theme';

import type { FillField } from '../hooks/useFills';

interface ReplaceQuestionProps {
  field: FillField;
  read: string;
  onKeep: () => void;
  onReplace: () => void;
}

export function ReplaceQuestion({
  field,
  read,
  onKeep,
  onReplace,
}: ReplaceQuestionProps): ReactElement {
  const styles = useStyles();
  const error = tagValueError(field, read);
  return (
    <View role="status" style={styles.question}>
      <View style={styles.words}>
        <Text variant="callout" strong>
          {i18n.t('Replace?')}
        </Text>
        <NumberText kind={field.kind} value={read} numberOfLines={3} />
        {error && <InlineMessage tone="wrong" message={error} />}
      </View>
      <View style={styles.answers}>
        <Button kind="plain" label={i18n.t('Keep')} onPress={onKeep} />
        <Button
          label={i18n.t('Replace')}
          accessibilityLabel={i18n.t('Replace with {value}', { value: read })}
          onPress={onReplace}
        />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  question: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.xs,
    padding: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.waitingSoft,
  },
  words: { flexGrow: 1, flexShrink: 1, gap: space.xxs },
  answers: { flexDirection: 'row' },
}));
