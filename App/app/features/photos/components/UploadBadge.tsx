import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { i18n, type UploadState, type Words } from '@stowshot/data';

import { Badge, type BadgeProps } from '@app/components/Badge';
import { Icon } from '@app/components/Icon';
import { Progress } from '@app/components/Progress';
import { useUploadState } from '@app/data';
import { makeStyles, radius, size, space } from '@app/theme';

const BADGES: Record<
  UploadState,
  Omit<BadgeProps, 'label'> & { label: Words }
> = {
  queued: {
    label: () => i18n.t({ id: 'Queued [for upload]', message: 'Queued' }),
    tone: 'waiting',
    icon: 'clock-outline',
  },
  uploading: {
    label: () => i18n.t({ id: 'Uploading [a photo]', message: 'Uploading' }),
    tone: 'accent',
  },
  uploaded: {
    label: () => i18n.t({ id: 'Uploaded [a photo]', message: 'Uploaded' }),
    tone: 'done',
  },
  // "Failed" on a photo reads as a spoilt shot, or as a failed check.
  failed: {
    label: () => i18n.t({ id: 'Not sent [a photo]', message: 'Not sent' }),
    tone: 'wrong',
    icon: 'alert-circle',
  },
};

export function uploadBadgeOf(state: UploadState): BadgeProps {
  return { ...BADGES[state], label: BADGES[state].label() };
}

export function UploadBadge({ photoId }: { photoId: string }): ReactElement {
  const styles = useStyles();
  const { state, progress } = useUploadState(photoId);
  const [wasWaiting] = useState(state !== 'uploaded');

  // Someone who saw it wait is told in a word that it arrived. For older photos a tick is enough.
  if (!wasWaiting) {
    return (
      <View style={styles.tick}>
        <Icon name="cloud-check-outline" color="done" size={size.iconSmall} />
      </View>
    );
  }
  return (
    <View style={styles.stack}>
      <Badge {...uploadBadgeOf(state)} />
      {state === 'uploading' && (
        <Progress
          label={i18n.t({ id: 'Upload [noun]', message: 'Upload' })}
          fraction={progress}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  stack: { gap: space.xs },
  tick: {
    padding: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.doneSoft,
  },
}));
