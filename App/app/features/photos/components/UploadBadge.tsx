import { type ComponentProps, type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { UploadState } from '@stowshot/data';

import { Badge } from '@app/components/Badge';
import { Icon } from '@app/components/Icon';
import { Progress } from '@app/components/Progress';
import { useUploadState } from '@app/data';
import { makeStyles, radius, size, space } from '@app/theme';

export const UPLOAD_BADGES = {
  queued: { label: 'Queued', tone: 'waiting', icon: 'clock-outline' },
  uploading: { label: 'Uploading', tone: 'accent' },
  uploaded: { label: 'Uploaded', tone: 'done' },
  // "Failed" on a photo reads as a spoilt shot, or as a failed check.
  failed: { label: 'Not sent', tone: 'wrong', icon: 'alert-circle' },
} satisfies Record<UploadState, ComponentProps<typeof Badge>>;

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
      <Badge {...UPLOAD_BADGES[state]} />
      {state === 'uploading' && <Progress label="Upload" fraction={progress} />}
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
