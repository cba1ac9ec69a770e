import { View } from 'react-native';
import type { ReactElement } from 'react';

import { i18n } from '@stowshot/data';

import { Avatar } from '@app/components/Avatar';
import { InlineMessage } from '@app/components/InlineMessage';
import { Text } from '@app/components/Text';
import { Touchable } from '@app/components/Touchable';
import type { OthersWork } from '@app/data';
import { describeWaiting } from '@app/features/uploads/describe';
import { makeStyles, radius, size, space } from '@app/theme';

interface WorkerTileProps {
  name: string;
  /** What they have waiting on this device. */
  work: OthersWork | undefined;
  /** The server cannot be reached, and only the server can check their PIN. */
  needsServer: boolean;
  onPress: () => void;
}

export function WorkerTile({
  name,
  work,
  needsServer,
  onPress,
}: WorkerTileProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.tile}>
      <Avatar name={name} tone={needsServer ? 'muted' : 'accent'} />
      <View style={styles.words}>
        <Text variant="title" color={needsServer ? 'muted' : 'text'}>
          {name}
        </Text>
        {needsServer && (
          <InlineMessage tone="muted" message={i18n.t('Needs a connection')} />
        )}
        {work && (
          <InlineMessage
            tone="waiting"
            icon="cloud-upload-outline"
            message={describeWaiting(work)}
          />
        )}
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.emblem,
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.lg,
    backgroundColor: colors.card,
  },
  words: { flex: 1 },
}));
