import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import { i18n } from '@stowshot/data';

import { InlineMessage } from '@app/components/InlineMessage';
import { OtherPhotoLink } from '@app/features/photos/components/OtherPhotoLink';
import { useOpenPhoto } from '@app/features/photos/hooks/useOpenPhoto';
import { space } from '@app/theme';

import type { Tagging } from '../hooks/useTagging';
import type { PhotoInShipment } from '../reviewDraft';

interface WayOnProps {
  tagItemId: string;
  place: PhotoInShipment;
  tagging: Tagging;
}

/** Goes under a refused field, where the cure lies outside the form. */
export function WayOn({
  tagItemId,
  place: { photo, shipment },
  tagging: { draft, review },
}: WayOnProps): ReactElement | null {
  const openPhoto = useOpenPhoto(shipment, { onTop: true });
  if (!draft.fields.some(({ id }) => id === tagItemId))
    return (
      <View style={styles.below}>
        <InlineMessage
          tone="waiting"
          message={i18n.t(
            'The photo was moved meanwhile. Clear this field, or have the photo moved back.',
          )}
        />
      </View>
    );

  const holder = review.holderOf(tagItemId);
  if (!holder) return null;
  const isAstray =
    holder.stepId !== photo.stepId && shipment.status === 'draft';
  return (
    <View style={styles.below}>
      <OtherPhotoLink
        photo={holder}

        advice={
          isAstray
            ? i18n.t('Open it to clear the number there, or to move it back.')
            : i18n.t('Open it to compare. What you typed stays here.')
        }
        onOpen={openPhoto}
      />
    </View>
  );
}

const styles = StyleSheet.create({ below: { paddingTop: space.sm } });
