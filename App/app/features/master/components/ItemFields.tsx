import { type ReactElement, type Ref, useRef } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';

import {
  i18n,
  settingsOf,
  TAG_KINDS,
  type TagKind,
  type TagSettings,
} from '@stowshot/data';

import { Button } from '@app/components/Button';
import { Chip, ChipGroup } from '@app/components/Chip';
import { InlineMessage } from '@app/components/InlineMessage';
import { SwitchRow } from '@app/components/Row';
import { Reveal } from '@app/components/Scroller';
import { TextField } from '@app/components/TextField';
import { takesInput } from '@app/features/tagging/formItems';
import type { FormItem, SettingsProps } from '@app/features/tagKinds/kind';
import { partsOf } from '@app/features/tagKinds/table';
import { space } from '@app/theme';

/** By the name of the field or setting. */
export type ItemErrors = SettingsProps['errors'];

interface ItemFieldsProps extends Pick<SettingsProps, 'items' | 'masterId'> {
  labelRef: Ref<TextInput>;
  item: FormItem;
  savedKind: TagKind | undefined;
  errors: ItemErrors;
  onChange: (item: FormItem) => void;
  onDone: () => void;
  onDelete: () => void;
}

const VALUE_KINDS = TAG_KINDS.filter(kind => takesInput({ kind }));

function withKind(
  item: FormItem,
  kind: TagKind,
  settings: TagSettings = {},
): FormItem {
  const typedOwn = !['', partsOf(item.kind).usualLabel?.()].includes(
    item.label,
  );
  const label = typedOwn ? item.label : (partsOf(kind).usualLabel?.() ?? '');
  return { id: item.id, required: item.required, kind, label, ...settings };
}

export function ItemFields({
  labelRef,
  item,
  items,
  masterId,
  savedKind = item.kind,
  errors,
  onChange,
  onDone,
  onDelete,
}: ItemFieldsProps): ReactElement {
  const isTag = takesInput(item);
  const { Settings } = partsOf(item.kind);
  // So that a slip onto another kind does not cost a typed list of options.
  const settingsByKind = useRef(new Map<TagKind, TagSettings>());

  function changeKind(kind: TagKind): void {
    if (kind === item.kind) return;
    settingsByKind.current.set(item.kind, settingsOf(item));
    onChange(withKind(item, kind, settingsByKind.current.get(kind)));
  }

  return (
    <Reveal>
      <View style={styles.fields}>
        <TextField
          ref={labelRef}
          label={i18n.t({ id: 'Label [the name of a tag]', message: 'Label' })}
          value={item.label}
          error={errors.label}
          autoFocus={item.label === ''}
          onChangeText={label => onChange({ ...item, label })}
        />
        {isTag && (
          <ChipGroup
            role="radiogroup"
            label={i18n.t({ id: 'Kind [of tag]', message: 'Kind' })}
          >
            {VALUE_KINDS.map(kind => (
              <Chip
                key={kind}
                role="radio"
                label={partsOf(kind).name()}
                selected={kind === item.kind}
                onPress={() => changeKind(kind)}
              />
            ))}
          </ChipGroup>
        )}
        <InlineMessage
          tone={errors.kind ? 'wrong' : 'muted'}
          message={errors.kind ?? partsOf(item.kind).explanation()}
        />
        {savedKind !== item.kind && (
          <InlineMessage
            tone="waiting"
            message={i18n.t(
              'If any photo has a value for this tag, it must stay {kindName}. Then delete it and add a new one.',
              { kindName: partsOf(savedKind).name() },
            )}
          />
        )}
        {Settings && (
          <Settings
            item={item}
            items={items}
            masterId={masterId}
            errors={errors}
            onChange={settings => onChange({ ...item, ...settings })}
          />
        )}
      </View>
      {isTag && (
        <SwitchRow
          label={i18n.t('Required')}
          detail={i18n.t('A shipment cannot be submitted without it')}
          value={item.required}
          onChange={required => onChange({ ...item, required })}
        />
      )}
      <View style={styles.actions}>
        <Button
          kind="destructive"
          label={isTag ? i18n.t('Delete tag') : i18n.t('Delete title')}
          onPress={onDelete}
        />
        <Button kind="secondary" label={i18n.t('Done')} onPress={onDone} />
      </View>
    </Reveal>
  );
}

const styles = StyleSheet.create({
  fields: { paddingHorizontal: space.lg, paddingTop: space.xs, gap: space.sm },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    justifyContent: 'space-between',
    padding: space.lg,
    paddingTop: space.sm,
  },
});
