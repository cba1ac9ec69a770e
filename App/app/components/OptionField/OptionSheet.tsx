import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { i18n } from '@stowshot/data';

import { Icon } from '@app/components/Icon';
import { Sheet } from '@app/components/Sheet';
import { Text } from '@app/components/Text';
import { Touchable } from '@app/components/Touchable';
import { space } from '@app/theme';

import { type Option, OptionTile, useTileStyles } from './OptionTile';

export interface OptionsProps {
  label: string;
  options: readonly Option[];
  /** Empty while none is chosen. */
  value: string;
  onChange: (value: string) => void;
}

/** Shows the chosen option, and opens a sheet of them all. */
export function OptionSheet({
  label,
  options,
  value,
  onChange,
}: OptionsProps): ReactElement {
  const tile = useTileStyles();
  const [open, setOpen] = useState(false);
  const chosen = options.find(option => option.value === value);
  const answer = chosen?.label ?? i18n.t('Choose');
  return (
    <>
      <Touchable
        aria-label={i18n.t('{label}: {value}', { label, value: answer })}
        onPress={() => setOpen(true)}
        style={[tile.tile, tile.worded]}
      >
        <Text
          variant="heading"
          color={chosen ? 'text' : 'accent'}
          style={styles.answer}
        >
          {answer}
        </Text>
        <Icon name="chevron-down" color="accent" />
      </Touchable>
      <Sheet visible={open} title={label} onClose={() => setOpen(false)}>
        <View role="radiogroup" aria-label={label} style={styles.list}>
          {options.map(option => (
            <OptionTile
              key={option.value}
              option={option}
              chosen={option === chosen}
              onPress={() => {
                setOpen(false);
                if (option !== chosen) onChange(option.value);
              }}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  answer: { flex: 1 },
  list: { padding: space.lg, paddingTop: space.xs, gap: space.sm },
});
