import { type ReactElement, type Ref, useState } from 'react';
import type { TextInput } from 'react-native';
import { v7 as newId } from 'uuid';

import {
  charactersOf,
  i18n,
  isKnownKind,
  LIMITS,
  type TagKind,
} from '@stowshot/data';

import { useConfirm } from '@app/components/Confirm';
import { Group } from '@app/components/Group';
import { moved, ReorderList } from '@app/components/ReorderList';
import { Row } from '@app/components/Row';
import { useTagItems } from '@app/data';
import { takesInput } from '@app/features/tagging/formItems';
import type { FormItem } from '@app/features/tagKinds/kind';
import { partsOf } from '@app/features/tagKinds/table';

import { shownLabel } from '../shownLabel';
import { type ItemErrors, ItemFields } from './ItemFields';

interface ItemListProps {
  items: FormItem[];
  masterId: string | undefined;
  onChange: (items: FormItem[]) => void;
  errorsOf: (index: number) => ItemErrors;
  /** Given the field of the first item with an error, so that a refused Save can lead there. */
  faultRef: Ref<TextInput>;
}

const LONGEST_DETAIL = 50;

function abridged(text: string): string {
  const characters = charactersOf(text);
  return characters.length > LONGEST_DETAIL
    ? `${characters.slice(0, LONGEST_DETAIL).join('')}…`
    : text;
}

/** A step's tags and titles. Each unfolds to be edited in place, so that the preview stays in view. */
export function ItemList({
  items,
  masterId,
  onChange,
  errorsOf,
  faultRef,
}: ItemListProps): ReactElement {
  const confirm = useConfirm();
  const savedItems = useTagItems();
  const [openId, setOpenId] = useState<string | null>(null);
  const full = items.length >= LIMITS.itemsPerStep;

  const faults = items.map((_, index) =>
    Object.values(errorsOf(index)).some(Boolean),
  );
  const isOpen = (item: FormItem, index: number): boolean =>
    item.id === openId || !!faults[index];

  function add(kind: TagKind): void {
    const item = { id: newId(), kind, label: '', required: false };
    onChange([...items, item]);
    setOpenId(item.id);
  }

  function change(changed: FormItem): void {
    onChange(items.map(item => (item.id === changed.id ? changed : item)));
    // One that an error unfolded must not fold as the error is mended.
    setOpenId(changed.id);
  }

  async function remove(item: FormItem): Promise<void> {
    const mayHoldValues = takesInput(item) && savedItems.has(item.id);
    const question = {
      title: i18n.t('Delete “{name}”?', { name: shownLabel(item) }),
      message: i18n.t(
        'Once you save, operators will no longer be asked for it. Values already recorded stay on their photos and in reports.',
      ),
      confirmLabel: i18n.t('Delete'),
      destructive: true,
    };
    if (!mayHoldValues || (await confirm(question)))
      onChange(items.filter(({ id }) => id !== item.id));
  }

  function renderRow(item: FormItem, index: number): ReactElement {
    const { icon, name, explanation, describeSettings } = partsOf(item.kind);
    const label = shownLabel(item);
    const detail = [
      name(),
      abridged(describeSettings?.(item) ?? ''),
      item.required && i18n.t('Required'),
    ]
      .filter(Boolean)
      .join(' · ');
    if (!isKnownKind(item.kind))
      return (
        <Row icon={icon} label={label} detail={`${detail}\n${explanation()}`} />
      );
    return (
      <Row
        icon={icon}
        label={label}
        detail={detail}
        expanded={isOpen(item, index)}
        onPress={() => setOpenId(item.id === openId ? null : item.id)}
      />
    );
  }

  return (
    <Group
      label={i18n.t('Tags and titles')}
      footer={
        full
          ? i18n.t('A step may have at most {most} items.', {
              most: LIMITS.itemsPerStep,
            })
          : undefined
      }
    >
      {items.length > 0 && (
        <ReorderList
          items={items}
          keyOf={item => item.id}
          labelOf={shownLabel}
          onMove={(from, to) => onChange(moved(items, from, to))}
          renderItem={renderRow}
          renderBelow={(item, index) =>
            isOpen(item, index) && (
              <ItemFields
                labelRef={index === faults.indexOf(true) ? faultRef : null}
                item={item}
                items={items}
                masterId={masterId}
                savedKind={savedItems.get(item.id)?.kind}
                errors={errorsOf(index)}
                onChange={change}
                onDone={() => setOpenId(null)}
                onDelete={() => void remove(item)}
              />
            )
          }
        />
      )}
      <Row
        kind="action"
        icon="plus"
        label={i18n.t('Add tag')}
        disabled={full}
        onPress={() => add('text')}
      />
      <Row
        kind="action"
        icon="plus"
        label={i18n.t('Add title')}
        disabled={full}
        onPress={() => add('title')}
      />
    </Group>
  );
}
