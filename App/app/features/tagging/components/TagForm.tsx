import { type ReactElement, type ReactNode, useRef } from 'react';
import { Keyboard, StyleSheet, type TextInput, View } from 'react-native';

import { i18n, type TagValue } from '@stowshot/data';

import { Group } from '@app/components/Group';
import { DOUBLE_TAP_MS } from '@app/components/TapGuard';
import { Text } from '@app/components/Text';
import type { FormItem, TagRemarks } from '@app/features/tagKinds/kind';
import { partsOf } from '@app/features/tagKinds/table';
import { useEnterKey } from '@app/hooks/useEnterKey';
import { space } from '@app/theme';

import { takesInput, takesText } from '../formItems';
import type { Spotlight } from '../hooks/useSpotlight';

interface TagFormProps {
  items: readonly FormItem[];
  tags: Record<string, TagValue | undefined>;
  onChange: (itemId: string, tag: TagValue) => void;
  onFocus?: (itemId: string) => void;
  /** Enter in the last text field, unless a tag that takes no typing is still empty. */
  onSubmit?: () => void;
  remarksOn?: (item: FormItem) => TagRemarks;
  renderBelow?: (item: FormItem) => ReactNode;
  /** Follows the field that is being typed in. */
  spotlight?: Spotlight;
}

interface Section {
  title?: FormItem;
  fields: FormItem[];
}

function sectionsOf(items: readonly FormItem[]): Section[] {
  const sections: Section[] = [{ fields: [] }];
  for (const item of items) {
    if (takesInput(item)) sections.at(-1)?.fields.push(item);
    else sections.push({ title: item, fields: [] });
  }
  return sections;
}

/** A step's tags in master order, under its titles, each checked as it is typed. */
export function TagForm({
  items,
  tags,
  onChange,
  onFocus,
  onSubmit,
  remarksOn,
  renderBelow,
  spotlight,
}: TagFormProps): ReactElement {
  const allFields = items.filter(takesInput);
  const inputs = useRef<Record<string, TextInput | null>>({});
  const enterIn = useEnterKey({
    ids: allFields.filter(takesText).map(({ id }) => id),
    valueOf: id => tags[id]?.value ?? '',
    focus: id => inputs.current[id]?.focus(),
    repeatMs: DOUBLE_TAP_MS,
    onEnd() {
      const unanswered = allFields.filter(
        field => !takesText(field) && !tags[field.id]?.value,
      );
      if (unanswered.length === 0 && onSubmit) return onSubmit();
      Keyboard.dismiss();
      spotlight?.shineOn(unanswered.map(({ id }) => id));
    },
  });

  function renderField(item: FormItem): ReactElement {
    const { Control } = partsOf(item.kind);
    return (
      <View key={item.id} {...spotlight?.part(item.id)}>
        <Control
          {...remarksOn?.(item)}
          item={item}
          tag={tags[item.id] ?? { value: '' }}
          onChange={tag => onChange(item.id, tag)}
          onFocus={() => {
            spotlight?.shineOn([item.id]);
            onFocus?.(item.id);
          }}
          onBlur={() => spotlight?.shineOn([])}
          input={
            takesText(item)
              ? {
                  ...enterIn(item.id),
                  ref: input => void (inputs.current[item.id] = input),
                }
              : {}
          }
        />
        {renderBelow?.(item)}
      </View>
    );
  }

  return (
    <>
      {sectionsOf(items).map(({ title, fields }) => (
        <View key={title?.id ?? 'untitled'}>
          {title && (
            <Text
              variant="groupLabel"
              color="muted"
              heading={2}
              style={styles.title}
            >
              {title.label}
            </Text>
          )}
          {fields.length > 0 && <Group form>{fields.map(renderField)}</Group>}
        </View>
      ))}
      {allFields.length === 0 && (
        <Text variant="callout" color="muted" centered style={styles.title}>
          {i18n.t('This step needs only photos.')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  title: { marginHorizontal: space.xxl, marginBottom: space.sm },
});
