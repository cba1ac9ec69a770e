import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import {
  DAMAGE_TYPES,
  FIELD_LABELS,
  i18n,
  nameOfDamageType,
} from '@stowshot/data';

import { Button } from '@app/components/Button';
import { Chip, ChipGroup } from '@app/components/Chip';
import { Group } from '@app/components/Group';
import { Icon } from '@app/components/Icon';
import { Text } from '@app/components/Text';
import { TextField } from '@app/components/TextField';
import { Touchable } from '@app/components/Touchable';
import { size, space } from '@app/theme';

import type { DamageDraft } from '../hooks/useDamageDraft';

interface DamageFieldProps extends DamageDraft {
  onDraw: () => void;
  onFocus: () => void;
  onBlur: () => void;
}

export function DamageField({
  value,
  errors,
  changed,
  setMarked,
  setFields,
  onDraw,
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
          {i18n.t('This photo shows damage')}
        </Text>
      </Touchable>
      {marked && (
        <View style={styles.details}>
          <ChipGroup label={FIELD_LABELS.damageType()} role="radiogroup">
            {DAMAGE_TYPES.map(type => (
              <Chip
                key={type}
                role="radio"
                label={nameOfDamageType(type)}
                selected={type === value.type}
                onPress={() =>
                  setFields({ type: type === value.type ? undefined : type })
                }
              />
            ))}
          </ChipGroup>
          <TextField
            label={FIELD_LABELS.damage()}
            hint={i18n.t('What is damaged, where, and how badly.')}
            multiline
            numberOfLines={4}
            autoFocus={changed}
            value={value.note}
            error={errors.note}
            onChangeText={note => setFields({ note })}
            onFocus={onFocus}
            onBlur={onBlur}
          />
          <TextField
            label={FIELD_LABELS.damageCount()}
            hint={i18n.t('How many packages or pieces are affected.')}
            inputMode="numeric"
            mono
            value={value.count}
            error={errors.count}
            onChangeText={count => setFields({ count })}
          />
          <Button
            kind="secondary"
            icon="draw"
            label={i18n.t('Point at the damage')}
            onPress={onDraw}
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
  details: { gap: space.md, padding: space.lg, paddingTop: space.md },
});
