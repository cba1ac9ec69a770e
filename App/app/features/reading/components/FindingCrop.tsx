import { View } from 'react-native';
import type { ReactElement } from 'react';

import { type FileLocation, type Finding, i18n } from '@stowshot/data';

import { Image } from '@app/components/Image';
import { useMeasuredWidth } from '@app/hooks/useMeasuredWidth';
import { makeStyles, radius, size } from '@app/theme';

import { cropLayout } from '../cropLayout';

/** Eleven stacked characters need this much to be read. */
const COLUMN_HEIGHT = 11 * size.iconMedium;
/** In heights. A shorter region holds a stacked or slanted number, which needs a column's room. */
const SHORTEST_LINE = 1.5;

interface FindingCropProps {
  image: FileLocation;
  finding: Omit<Finding, 'kind'>;
  aspectRatio: number;
}

/** The place in the photo where a number was read, enlarged, so that checking it takes a glance. */
export function FindingCrop({
  image,
  finding,
  aspectRatio,
}: FindingCropProps): ReactElement {
  const styles = useStyles();
  const [measured, onLayout] = useMeasuredWidth();
  // It takes up its height from the first, so that the form can scroll to it.
  const width = measured || size.dialog;
  const asLine = cropLayout(finding, aspectRatio, {
    width,
    height: size.shutter,
  });
  const { frame, opening, photo } =
    asLine.frame.width < SHORTEST_LINE * asLine.frame.height
      ? cropLayout(finding, aspectRatio, { width, height: COLUMN_HEIGHT })
      : asLine;

  return (
    <View onLayout={onLayout}>
      <View
        accessible
        role="img"
        aria-label={i18n.t('{value} in the photo', { value: finding.value })}
        style={[styles.frame, frame]}
      >
        <View
          style={[
            styles.opening,
            opening,
            { transform: [{ rotate: `${finding.turns * 90}deg` }] },
          ]}
        >
          <Image
            source={image}
            resizeMode="stretch"
            resizeMethod="scale"
            style={[styles.photo, photo]}
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    overflow: 'hidden',
    borderRadius: radius.md,
    // Otherwise a crop of paperwork would pass for text on the form.
    borderWidth: size.border,
    borderColor: colors.separator,
    backgroundColor: colors.field,
  },
  opening: { position: 'absolute', overflow: 'hidden' },
  photo: { position: 'absolute' },
}));
