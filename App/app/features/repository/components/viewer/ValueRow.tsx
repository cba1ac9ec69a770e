import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import {
  i18n,
  type KindItem,
  presentTag,
  type TagValue,
  UNKNOWN_ITEM,
} from '@stowshot/data';

import { IconButton } from '@app/components/IconButton';
import { InlineMessage } from '@app/components/InlineMessage';
import { Row } from '@app/components/Row';
import { Text } from '@app/components/Text';
import { CheckBadge } from '@app/features/photos/components/CheckBadge';
import { PresentedTag } from '@app/features/tagKinds/PresentedTag';
import { useCopy } from '@app/hooks/useCopy';
import { space } from '@app/theme';

interface ValueRowProps {
  label: string;
  /** Absent for a fact about the photo, such as its fingerprint. */
  item?: KindItem;
  tag: TagValue;
  error?: string | null;
}

/** A value of any length, ready to be copied into a claim. */
export function ValueRow({
  label,
  item,
  tag,
  error,
}: ValueRowProps): ReactElement {
  const copy = useCopy();

  const { text, grouped, result } = presentTag(item ?? UNKNOWN_ITEM, tag);
  if (result)
    return <Row label={label} badge={<CheckBadge result={result} />} />;
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <Text variant="caption" color="muted">
          {label}
        </Text>
        {item ? (
          <PresentedTag
            selectable
            color={error ? 'wrong' : 'text'}
            item={item}
            tag={tag}
          />
        ) : (
          <Text selectable mono variant="caption">
            {text}
          </Text>
        )}
        {!!error && <InlineMessage tone="wrong" message={error} />}
      </View>
      <IconButton
        small
        icon="content-copy"
        label={i18n.t('Copy {label}', { label })}
        onPress={() =>
          copy({
            text: grouped ? tag.value : text,
            notice: i18n.t('{label} copied', { label }),
          })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
  words: { flex: 1, gap: space.xxs, paddingVertical: space.md },
});
