import { View } from 'react-native';
import type { ReactElement, ReactNode } from 'react';

import { Icon, type IconName } from '@app/components/Icon';
import { Row } from '@app/components/Row';
import { useAllSteps, useFormatTime, useTagItems } from '@app/data';
import type { ChangeKind, Entry } from '@app/features/outbox/entry';
import { PhotoImage } from '@app/features/photos/components/PhotoImage';
import { makeStyles, radius, size } from '@app/theme';

import { describeEntry } from '../describe';

const ICONS: Record<Exclude<ChangeKind, 'addPhoto'>, IconName> = {
  createShipment: 'truck-outline',
  editShipment: 'pencil-outline',
  submitShipment: 'send-outline',
  mailLink: 'email-outline',
  tagPhoto: 'tag-outline',
  setDamage: 'flag-outline',
  movePhoto: 'image-move',
  deletePhoto: 'trash-can-outline',
};

interface EntryRowProps {
  entry: Entry;
  /** In place of the entry's own description. */
  label?: string | undefined;
  trailing?: ReactNode;
}

export function EntryRow({
  entry,
  label,
  trailing,
}: EntryRowProps): ReactElement {
  const styles = useStyles();
  const formatTime = useFormatTime();
  const description = describeEntry(entry, useAllSteps(), useTagItems());
  return (
    <Row
      label={label ?? description}
      detail={[entry.reference, formatTime(entry.madeAt, 'D MMM, HH:mm')]
        .filter(Boolean)
        .join('\n')}
      leading={
        <View style={styles.picture}>
          {entry.kind === 'addPhoto' ? (
            <PhotoImage photoId={entry.photoId} />
          ) : (
            <Icon name={ICONS[entry.kind]} color="muted" />
          )}
        </View>
      }
      trailing={trailing}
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
