import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { i18n, LIMITS, splitCode } from '@stowshot/data';

import { Group } from '@app/components/Group';
import { Text } from '@app/components/Text';
import { TextField } from '@app/components/TextField';
import { makeStyles, radius, space } from '@app/theme';

const EXAMPLE = 'PLT00482913PO20270114A48';

/** Shows how a code would be split, before the length is saved. */
export function SplitTrial({
  splitLength,
}: {
  splitLength: number | undefined;
}): ReactElement {
  const styles = useStyles();
  const [code, setCode] = useState(EXAMPLE);
  const parts = splitLength ? splitCode(code, splitLength) : [];

  return (
    <Group form label={i18n.t({ id: 'Try it [a heading]', message: 'Try it' })}>
      <TextField
        label={i18n.t('Text of a code')}
        value={code}
        onChangeText={setCode}
        maxLength={LIMITS.tagValueLength}
        warning={
          splitLength ? null : i18n.t('Give a valid length to see the parts')
        }
        autoCapitalize="none"
        mono
        multiline
      />
      {parts.length > 0 && (
        <View
          role="list"
          aria-label={i18n.t({
            id: 'Parts [of a split code]',
            message: 'Parts',
          })}
          style={styles.parts}
        >
          {parts.map((part, index) => (
            <View key={index} role="listitem" style={styles.part}>
              <Text variant="tiny" color="accent">
                {i18n.t(
                  { id: 'Tag {position} [noun]', message: 'Tag {position}' },
                  { position: index + 1 },
                )}
              </Text>
              <Text mono={!!part} color={part ? 'text' : 'muted'}>
                {part ||
                  i18n.t({
                    id: 'Left as it is [a tag]',
                    message: 'Left as it is',
                  })}
              </Text>
            </View>
          ))}
        </View>
      )}
    </Group>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  parts: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  part: {
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.accentSoft,
  },
}));
