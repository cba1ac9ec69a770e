import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import {
  describeMismatch,
  i18n,
  isKnownKind,
  mismatchesOf,
  mismatchOfTag,
  type PhotoTag,
  presentTag,
  savedTagError,
  type Shipment,
  type TagItem,
} from '@stowshot/data';

import { Button } from '@app/components/Button';
import { InlineMessage } from '@app/components/InlineMessage';
import { Text } from '@app/components/Text';
import { FlagLine } from '@app/features/photos/components/FlagLine';
import { PresentedTag } from '@app/features/tagKinds/PresentedTag';
import { radius, size, space, type Tone, useTheme } from '@app/theme';

import type { TagLine } from '../../stepTagLines';

const MOST_VALUES = 6;

interface StepTagsProps {
  shipment: Shipment;
  lines: TagLine[];
  /** How loudly to say that a required tag has no value. */
  missingTone: Tone;
  /** Opens the photo that holds this tag, or with no tag, the step's latest photo. Absent when none can be tagged. */
  onFix: ((tag: PhotoTag | undefined) => void) | undefined;
}

/** The values that a step's photos hold, with what is wrong or missing and the way to put it right. */
export function StepTags({
  shipment,
  lines,
  missingTone,
  onFix,
}: StepTagsProps): ReactElement {
  const cells = lines.map(({ item, tags }) => {
    if (item.kind === 'title') {
      return (
        <Text
          key={item.id}
          variant="groupLabel"
          strong
          color="muted"
          style={styles.title}
        >
          {item.label}
        </Text>
      );
    }
    const [worst] = tags;
    const isKnown = isKnownKind(item.kind);
    const fixable = onFix && isKnown && !worst?.valid;
    const tagLabel = item.label;
    return (
      <View
        key={item.id}
        style={[
          styles.line,
          (!worst?.valid || tags.length > 1) && styles.alone,
        ]}
      >
        <View style={[styles.values, fixable && styles.besideButton]}>
          <Text variant="caption" color="muted">
            {item.label}
          </Text>
          {!worst && (
            <InlineMessage
              tone={missingTone}
              message={i18n.t('Required tag is missing')}
            />
          )}
          <View style={styles.list}>
            {tags.slice(0, MOST_VALUES).map(tag => (
              <TagValue
                key={tag.photoId}
                shipment={shipment}
                item={item}
                tag={tag}
                oneOfSeveral={tags.length > 1}
              />
            ))}
            {tags.length > MOST_VALUES && (
              <Text variant="callout" color="muted">
                {i18n.t(
                  {
                    id: 'and {count, plural, one {# other} other {# others}} [values of a tag]',
                    message:
                      'and {count, plural, one {# other} other {# others}}',
                  },
                  { count: tags.length - MOST_VALUES },
                )}
              </Text>
            )}
          </View>
          {!isKnown && (
            <InlineMessage
              tone="waiting"
              message={i18n.t('Update Stowshot to work with this tag')}
            />
          )}
        </View>
        {fixable && (
          <Button
            kind="secondary"
            label={
              worst
                ? i18n.t({ id: 'Fix [a wrong value]', message: 'Fix' })
                : i18n.t('Add')
            }
            accessibilityLabel={
              worst
                ? i18n.t('Fix {tagLabel}', { tagLabel })
                : i18n.t('Add {tagLabel}', { tagLabel })
            }
            onPress={() => onFix(worst)}
          />
        )}
      </View>
    );
  });
  return <View style={styles.cells}>{cells}</View>;
}

function TagValue({
  shipment,
  item,
  tag,
  oneOfSeveral,
}: {
  shipment: Shipment;
  item: TagItem;
  tag: PhotoTag;
  oneOfSeveral: boolean;
}): ReactElement {
  const { colors } = useTheme();
  const { monospaced, result } = presentTag(item, tag);
  const error = savedTagError(item, tag);
  const mismatch = mismatchOfTag(mismatchesOf(shipment), item.kind, tag);
  return (
    <View
      style={[
        monospaced || result ? styles.value : styles.sentence,
        // With only a gap between them, 12 and 3 would read as one number.
        monospaced &&
          oneOfSeveral && [styles.boxed, { borderColor: colors.border }],
      ]}
    >
      <PresentedTag
        selectable
        variant="callout"
        numberOfLines={3}
        color={error || mismatch ? 'wrong' : 'text'}
        item={item}
        tag={tag}
      />
      {error !== null && <InlineMessage tone="wrong" message={error} />}
      {mismatch && <FlagLine small text={describeMismatch(mismatch)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  cells: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: space.xl,
    rowGap: space.md,
  },
  alone: { width: '100%' },
  title: { width: '100%', marginBottom: -space.sm },
  line: {
    maxWidth: '100%',
    flexWrap: 'wrap',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  // Beside a button: as wide as a container number, or the button goes underneath.
  besideButton: { flexBasis: size.thumbnail + space.lg },
  values: { flexGrow: 1, flexShrink: 1, gap: space.xxs },
  list: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: space.xs,
  },
  value: { maxWidth: '100%' },
  boxed: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderRadius: radius.sm,
    borderWidth: size.hairline,
  },
  sentence: { width: '100%' },
});
