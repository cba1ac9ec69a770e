import { StyleSheet, type TextInput, View } from 'react-native';
import type { ReactElement, Ref } from 'react';

import { TAG_KINDS, type TagKind } from '@stowshot/data';

import { Button } from '@app/components/Button';
import { Chip, ChipGroup } from '@app/components/Chip';
import { InlineMessage } from '@app/components/InlineMessage';
import { SwitchRow } from '@app/components/Row';
import { Reveal } from '@app/components/Scroller';
import { TextField } from '@app/components/TextField';
import type { FormItem } from '@app/features/tagging/components/TagField';
import { takesInput } from '@app/features/tagging/formItems';
import { space } from '@app/theme';

import { kindWords } from '../kinds';

export interface ItemErrors {
  label: string | undefined;
  kind: string | undefined;
}

interface ItemFieldsProps {
  labelRef: Ref<TextInput>;
  item: FormItem;
  savedKind: TagKind | undefined;
  errors: ItemErrors;
  onChange: (item: FormItem) => void;
  onDone: () => void;
  onDelete: () => void;
}

const VALUE_KINDS = TAG_KINDS.filter(kind => takesInput({ kind }));

function withKind(item: FormItem, kind: TagKind): FormItem {
  const typedOwn = !['', kindWords(item.kind).usualLabel].includes(item.label);
  const label = typedOwn ? item.label : (kindWords(kind).usualLabel ?? '');
  return { ...item, kind, label };
}

export function ItemFields({
  labelRef,
  item,
  savedKind = item.kind,
  errors,
  onChange,
  onDone,
  onDelete,
}: ItemFieldsProps): ReactElement {
  const isTag = takesInput(item);
  return (
    <Reveal>
      <View style={styles.fields}>
        <TextField
          ref={labelRef}
          label="Label"
          value={item.label}
          error={errors.label}
          autoFocus={item.label === ''}
          onChangeText={label => onChange({ ...item, label })}
        />
        {isTag && (
          <ChipGroup role="radiogroup" label="Kind">
            {VALUE_KINDS.map(kind => (
              <Chip
                key={kind}
                role="radio"
                label={kindWords(kind).name}
                selected={kind === item.kind}
                onPress={() => onChange(withKind(item, kind))}
              />
            ))}
          </ChipGroup>
        )}
        <InlineMessage
          tone={errors.kind ? 'wrong' : 'muted'}
          message={errors.kind ?? kindWords(item.kind).explanation}
        />
        {savedKind !== item.kind && (
          <InlineMessage
            tone="waiting"
            message={`If any photo has a value for this tag, it must stay ${kindWords(savedKind).name}. Then delete it and add a new one.`}
          />
        )}
      </View>
      {isTag && (
        <SwitchRow
          label="Required"
          detail="A shipment cannot be submitted without it"
          value={item.required}
          onChange={required => onChange({ ...item, required })}
        />
      )}
      <View style={styles.actions}>
        <Button
          kind="destructive"
          label={isTag ? 'Delete tag' : 'Delete title'}
          onPress={onDelete}
        />
        <Button kind="secondary" label="Done" onPress={onDone} />
      </View>
    </Reveal>
  );
}

const styles = StyleSheet.create({
  fields: { paddingHorizontal: space.lg, paddingTop: space.xs, gap: space.sm },
  actions: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: space.lg,
    paddingTop: space.sm,
  },
});
