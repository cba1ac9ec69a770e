import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import { damageSchema } from '@stowshot/data';

import { Group } from '@app/components/Group';
import { Icon } from '@app/components/Icon';
import { Text } from '@app/components/Text';
import { TextField } from '@app/components/TextField';
import { Touchable } from '@app/components/Touchable';
import { size, space } from '@app/theme';

import type { DamageDraft } from '../hooks/useDamageDraft';

interface DamageFieldProps extends DamageDraft {
  onFocus: () => void;
  onBlur: () => void;
}

export function DamageField({
  value,
  changed,
  setMarked,
  setNote,
  onFocus,
  onBlur,
}: DamageFieldProps): ReactElement {
  const marked = value !== null;
  return (
    <Group>
      <Touchable
        role="checkbox"
        aria-checked={marked}
        onPress={() => setMarked(!marked)}
        style={styles.mark}
      >
        <Icon
          name={marked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          color={marked ? 'wrong' : 'muted'}
        />
        <Text
          strong={marked}
          color={marked ? 'wrong' : 'text'}
          style={styles.label}
        >
          This photo shows damage
        </Text>
      </Touchable>
      {marked && (
        <View style={styles.note}>
          <TextField
            label="Damage note"
            hint="What is damaged, where, and how badly."
            multiline
            numberOfLines={4}
            autoFocus={changed}
            value={value.note}
            error={damageSchema.safeParse(value).error?.issues[0]?.message}
            onChangeText={setNote}
            onFocus={onFocus}
            onBlur={onBlur}
          />
        </View>
      )}
    </Group>
  );
}

const styles = StyleSheet.create({
  mark: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.primary,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    outlineOffset: -size.ring,
  },
  label: { flex: 1 },
  note: { padding: space.lg },
});
