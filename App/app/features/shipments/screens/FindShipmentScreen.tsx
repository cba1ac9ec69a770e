import { type ReactElement, useState } from 'react';

import { i18n } from '@stowshot/data';

import { Banner } from '@app/components/Banner';
import { useDraftState } from '@app/components/Editor';
import { notifyOfError } from '@app/components/Notice';
import { useIsShared } from '@app/data';
import { CameraPage } from '@app/features/camera/components/CameraPage';
import { CameraTitle } from '@app/features/camera/components/CameraTitle';
import type { Intake } from '@app/features/camera/intake';
import type { ScreenProps } from '@app/navigation/routes';

import { DoorMatches } from '../components/DoorMatches';
import { NewShipmentForm } from '../components/NewShipmentForm';
import { useDoorSearch } from '../hooks/useDoorSearch';

/** Photographing a container's door opens the draft that waits for it. */
export function FindShipmentScreen({
  navigation,
}: ScreenProps<'FindShipment'>): ReactElement {
  const [creating, setCreating] = useDraftState(
    'creating',
    false,
    useIsShared(),
  );
  const { door, busy, failure, search, addTo, startOver } =
    useDoorSearch(creating);
  const [refusals, setRefusals] = useState<string[]>([]);

  function take(intake: Intake): void {
    setRefusals(intake.refusals);
    if (intake.pictures[0]) search(intake.pictures[0], intake);
  }

  // The form's container number stays empty: one that was read must not pass for one that was expected.
  if (creating)
    return (
      <NewShipmentForm
        holdsPhoto
        onCreated={shipmentId =>
          addTo(shipmentId).catch((error: unknown) => {
            notifyOfError(error);
            navigation.replace('ShipmentDetail', { shipmentId });
          })
        }
      />
    );

  if (door)
    return (
      <DoorMatches
        door={door}
        onChoose={shipmentId => void addTo(shipmentId).catch(notifyOfError)}
        onCreate={() => setCreating(true)}
        onRetake={startOver}
      />
    );

  return (
    <CameraPage
      title={
        <CameraTitle
          title={i18n.t('Find by photo')}
          hint={i18n.t("The number on the container's door")}
        />
      }
      locates
      failures={failure ? [...refusals, failure] : refusals}
      brief={
        busy && (
          <Banner
            inset
            icon="magnify"
            message={i18n.t('Looking for its draft…')}
          />
        )
      }
      onPictures={take}
      onClose={() => navigation.goBack()}
    />
  );
}
