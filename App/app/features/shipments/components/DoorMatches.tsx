import type { ReactElement } from 'react';

import { i18n } from '@stowshot/data';

import { Banner } from '@app/components/Banner';
import { Button } from '@app/components/Button';
import { Group } from '@app/components/Group';
import { NumberText } from '@app/components/NumberText';
import { Row } from '@app/components/Row';
import { Screen } from '@app/components/Screen';
import { Text } from '@app/components/Text';
import { useMasterName } from '@app/data';
import { FindingCrop } from '@app/features/reading/components/FindingCrop';

import type { SearchedDoor } from '../hooks/useDoorSearch';

interface DoorMatchesProps {
  door: SearchedDoor;
  onChoose: (shipmentId: string) => void;
  onCreate: () => void;
  onRetake: () => void;
}

/** Asks where a door's photo goes, when there is not exactly one draft for its container. */
export function DoorMatches({
  door: { box, reading, shot, drafts, onlyHere },
  onChoose,
  onCreate,
  onRetake,
}: DoorMatchesProps): ReactElement {
  const masterName = useMasterName();
  const none = drafts.length === 0;
  return (
    <Screen
      title={none ? i18n.t('No draft found') : i18n.t('Choose a draft')}
      footer={
        <>
          <Button
            large
            kind="secondary"
            icon="camera-retake-outline"
            label={i18n.t('Retake')}
            onPress={onRetake}
          />
          {none && (
            <Button
              large
              icon="plus"
              label={i18n.t('Start a new shipment')}
              onPress={onCreate}
            />
          )}
        </>
      }
    >
      <Group form>
        <FindingCrop
          image={shot.picture}
          finding={box}
          aspectRatio={reading.aspectRatio}
        />
        <NumberText variant="title" kind="container" value={box.value} />
        {none && (
          <Text color="muted">
            {i18n.t(
              'No draft was found for this container. Start a new shipment with this photo?',
            )}
          </Text>
        )}
      </Group>
      {onlyHere && (
        <Banner
          inset
          tone="waiting"
          icon="cloud-off-outline"
          title={i18n.t('Only this device was searched')}
          message={i18n.t(
            'The server could not be asked, and may have a draft that is not here.',
          )}
        />
      )}
      {!none && (
        <Group
          label={i18n.t('Drafts for this container')}
          footer={i18n.t('The photo is added to the one that you choose.')}
        >
          {drafts.map(({ id, reference, bookingNo, masterId, photoCount }) => (
            <Row
              key={id}
              label={reference}
              detail={[
                masterName(masterId),
                bookingNo && i18n.t('Booking {bookingNo}', { bookingNo }),
              ]
                .filter(Boolean)
                .join(' · ')}
              value={i18n.t('{count, plural, one {# photo} other {# photos}}', {
                count: photoCount,
              })}
              onPress={() => onChoose(id)}
            />
          ))}
        </Group>
      )}
    </Screen>
  );
}
