import type { ReactElement } from 'react';

import { i18n } from '@stowshot/data';

import { Avatar } from '@app/components/Avatar';
import { Text } from '@app/components/Text';
import { Touchable } from '@app/components/Touchable';
import { lock, useIsShared, useUser } from '@app/data';
import { useStoreDispatch } from '@app/redux';
import { makeStyles, radius, size, space } from '@app/theme';

/** On a shared device, says whose name new work gets. Pressing it locks the device for the next person. */
export function WorkerBar(): ReactElement | null {
  const styles = useStyles();
  const dispatch = useStoreDispatch();
  const user = useUser();
  if (!useIsShared() || !user) return null;
  return (
    <Touchable onPress={() => dispatch(lock())} style={styles.bar}>
      <Avatar name={user.displayName} />
      <Text variant="heading" numberOfLines={2} style={styles.name}>
        {user.displayName}
      </Text>
      <Text variant="callout" color="accent" strong style={styles.change}>
        {i18n.t('Change worker')}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.primary,
    marginTop: space.sm,
    marginHorizontal: space.lg,
    paddingLeft: space.md,
    paddingRight: space.lg,
    borderRadius: radius.lg,
    backgroundColor: colors.accentSoft,
  },
  name: { flex: 1 },
  // A long translation wraps, and leaves the name its room.
  change: { maxWidth: '45%', textAlign: 'right' },
}));
