import { View } from 'react-native';
import type { ReactElement } from 'react';

import {
  type KindItem,
  presentTag,
  readDrawing,
  type TagValue,
} from '@stowshot/data';

import { Ink } from '@app/components/Ink';
import { NumberText } from '@app/components/NumberText';
import type { TextProps } from '@app/components/Text';
import { CheckBadge } from '@app/features/photos/components/CheckBadge';
import { makeStyles, radius, size, space } from '@app/theme';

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
  const styles = useStyles();
  const { result, drawing } = presentTag(props.item, props.tag);
  const strokes = readDrawing(drawing);
  if (strokes)
    return (
      <View style={styles.signed}>
        <View style={styles.paper}>
          <Ink drawing={strokes} pen="ballpoint" />
        </View>
        <TagText {...props} />
      </View>
    );
  return result ? <CheckBadge result={result} /> : <TagText {...props} />;
}

const useStyles = makeStyles(({ colors }) => ({
  signed: { flexShrink: 1, gap: space.xs },
  paper: {
    width: 2 * size.shutter,
    height: size.shutter,
    borderRadius: radius.md,
    backgroundColor: colors.paper,
  },
}));
