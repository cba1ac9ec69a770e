import { View } from 'react-native';
import type { ReactElement, ReactNode } from 'react';

import { Icon } from '@app/components/Icon';
import { Row } from '@app/components/Row';
import {
  authorOf,
  type Entry,
  operationOf,
  useNames,
  usePersonName,
  useShipmentClock,
} from '@app/data';
import { PhotoImage } from '@app/features/photos/components/PhotoImage';
import { makeStyles, radius, size } from '@app/theme';

interface EntryRowProps {
  entry: Entry;
  /** In place of the entry's own description. */
  label?: string;
  /** Shown in place of the entry's icon. */
  photoId?: string;
  trailing?: ReactNode;
  onPress?: () => void;
}

export function EntryRow({
  entry,
  label,
  photoId,
  ...row
}: EntryRowProps): ReactElement {
  const styles = useStyles();
  const formatTime = useShipmentClock(entry.shipmentId).format;
  const names = useNames();
  const nameOf = usePersonName();
  const author = entry.owner.deviceId && nameOf(authorOf(entry));
  const operation = operationOf(entry);
  return (
    <Row
      {...row}
      label={label ?? operation.describe(entry, names)}
      detail={[entry.reference, author, formatTime(entry.madeAt, 'shortMoment')]
        .filter(Boolean)
        .join('\n')}
      leading={
        <View style={styles.picture}>
          {photoId ? (
            <PhotoImage photoId={photoId} />
          ) : (
            <Icon name={operation.icon} color="muted" />
          )}
        </View>
      }
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  picture: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.sm,
    borderWidth: size.hairline,
    borderColor: colors.separator,
    backgroundColor: colors.mutedSoft,
  },
}));
