import type { ReactElement } from 'react';

import { type KindItem, presentTag, type TagValue } from '@stowshot/data';

import { NumberText } from '@app/components/NumberText';
import type { TextProps } from '@app/components/Text';
import { CheckBadge } from '@app/features/photos/components/CheckBadge';

interface PresentedTagProps extends Omit<TextProps, 'children'> {
  item: KindItem;
  tag: TagValue;
}

/** A value in words alone, for a sentence or a narrow place. */
export function TagText({
  item,
  tag,
  ...props
}: PresentedTagProps): ReactElement {
  const { text, monospaced = false } = presentTag(item, tag);
  return (
    <NumberText mono={monospaced} kind={item.kind} value={text} {...props} />
  );
}

/** A value in full, as its kind presents it. */
export function PresentedTag(props: PresentedTagProps): ReactElement {
  const { result } = presentTag(props.item, props.tag);
  return result ? <CheckBadge result={result} /> : <TagText {...props} />;
}
