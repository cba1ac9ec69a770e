import { View } from 'react-native';
import type { ReactElement } from 'react';

import type { Action } from '@app/components/Button';
import { IconButton } from '@app/components/IconButton';
import { makeStyles, radius, size, space } from '@app/theme';

interface CornerButtonsProps {
  side: 'left' | 'right';
  actions: (Required<Action> & { disabled?: boolean })[];
}

/** A few buttons that float over a bottom corner of a photo. */
export function CornerButtons({
  side,
  actions,
}: CornerButtonsProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.buttons, styles[side]]}>
      {actions.map(action => (
        <IconButton key={action.label} color="onPhoto" {...action} />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  buttons: {
    position: 'absolute',
    bottom: space.sm,
    flexDirection: 'row',
    borderRadius: radius.round,
    borderWidth: size.hairline,
    borderColor: colors.separator,
    backgroundColor: colors.photoScrim,
  },
  left: { left: space.sm },
  right: { right: space.sm },
}));
