import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import { i18n, type Sides, spellOut } from '@stowshot/data';

import { BothValues } from '@app/components/BothValues';
import { Button } from '@app/components/Button';
import { Group } from '@app/components/Group';
import { Sheet } from '@app/components/Sheet';
import { Text } from '@app/components/Text';
import { space } from '@app/theme';

import type { CrossingQuestion } from '../hooks/useRecordForm';

interface Wording<Value> {
  label: string;
  /** For a value that is neither text nor a number. */
  show?(this: void, value: Value): string;
}

export type FieldWording<Fields> = {
  [Field in keyof Fields]-?: Wording<NonNullable<Fields[Field]>>;
};

interface CrossingSheetProps {
  question: CrossingQuestion;
  wording: Partial<Record<string, Wording<unknown>>>;
  onSave: () => void;
}

/** Shows what a colleague has saved beside what was typed here, and saves the side that is chosen. */
export function CrossingSheet({
  question: { crossed, choose, dismiss },
  wording,
  onSave,
}: CrossingSheetProps): ReactElement {
  function saveWith(side: keyof Sides): void {
    choose(side);
    onSave();
  }
  return (
    <Sheet
      visible={crossed.length > 0}
      title={i18n.t('Changed while you were editing')}
      onClose={dismiss}
      footer={
        <View style={styles.answers}>
          <Button
            large
            kind="secondary"
            label={i18n.t('Keep theirs')}
            onPress={() => saveWith('theirs')}
            style={styles.answer}
          />
          <Button
            large
            label={i18n.t('Use mine')}
            onPress={() => saveWith('mine')}
            style={styles.answer}
          />
        </View>
      }
    >
      <Group
        form
        footer={i18n.t(
          'Either way, all other changes are kept, both yours and theirs.',
        )}
      >
        {crossed.map(({ field, byName, theirs, mine }) => {
          const { label = spellOut(field), show = String } =
            wording[field] ?? {};
          return (
            <BothValues
              key={field}
              label={label}
              byName={byName}
              theirs={
                <Text selectable>
                  {show(theirs) ||
                    i18n.t({
                      id: 'Empty [a field without a value]',
                      message: 'Empty',
                    })}
                </Text>
              }
              mine={
                <Text selectable>
                  {show(mine) ||
                    i18n.t({
                      id: 'Empty [a field without a value]',
                      message: 'Empty',
                    })}
                </Text>
              }
            />
          );
        })}
      </Group>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  answer: { flexGrow: 1, minWidth: '45%' },
});
