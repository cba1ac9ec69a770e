import { type ReactElement, useState } from 'react';
import { useIsFocused } from '@react-navigation/native';

import { i18n, photoRefusal, shipmentRefusal } from '@stowshot/data';

import { notify } from '@app/components/Notice';
import { useShipment, useUser } from '@app/data';
import { CameraPage } from '@app/features/camera/components/CameraPage';
import type { Intake } from '@app/features/camera/intake';
import { useRetakeQuestion } from '@app/features/photos/hooks/useRetakeQuestion';
import { WrongBoxWarning } from '@app/features/reading/components/WrongBoxWarning';
import { useReadShots } from '@app/features/reading/hooks/useReadShots';
import { Unavailable } from '@app/features/shipments/components/Unavailable';
import type { ScreenProps } from '@app/navigation/routes';
import { useStoreSelector } from '@app/redux';

import { checkAtShutter } from '../checkAtShutter';
import { LateWarning } from '../components/LateWarning';
import { SeveralPhotosSwitch } from '../components/SeveralPhotosSwitch';
import { ShotCounter } from '../components/ShotCounter';
import { StepBrief } from '../components/StepBrief';
import { StepSwitch } from '../components/StepSwitch';
import { useKeepPictures } from '../hooks/useKeepPictures';
import { useOnward } from '../hooks/useOnward';

export function CaptureScreen({
  navigation,
  route,
}: ScreenProps<'Capture'>): ReactElement {
  const { shipmentId, stepId } = route.params;
  const user = useUser();
  const opened = useShipment(shipmentId);
  const focused = useIsFocused();
  const leave = (): void => navigation.goBack();
  const several = useStoreSelector(state => state.capture.severalPhotos);
  const step = opened.steps.find(({ id }) => id === stepId);
  const check = step && checkAtShutter(step, opened.shipment?.expected);
  const { keep, failures } = useKeepPictures({ shipmentId, stepId }, check?.id);
  const readShots = useReadShots(opened.shipment, step);
  const onward = useOnward({ navigation, route }, opened);
  const { askToRetake, agreed } = useRetakeQuestion();
  const [latest, setLatest] = useState<{
    photoId: string;
    retaking: boolean;
  }>();

  const { shipment, steps, photos } = opened;
  const refusal =
    user && shipment && shipmentRefusal(user, 'addPhoto', shipment);
  if (!shipment || !step || refusal)
    return (
      <Unavailable
        title={i18n.t({
          id: 'Capture [the camera screen]',
          message: 'Capture',
        })}
        opened={opened}
        refusal={refusal}
      />
    );

  const stepPhotos = photos.filter(photo => photo.stepId === stepId);
  const justTaken = stepPhotos.find(({ id }) => id === latest?.photoId);
  const replaceable =
    user && justTaken && !photoRefusal(user, 'delete', justTaken, shipment)
      ? justTaken
      : undefined;
  const retaken = latest?.retaking ? replaceable : undefined;
  const lastPhoto = justTaken ?? stepPhotos.at(-1);

  async function take(intake: Intake): Promise<void> {
    // Cleared before the photo is saved, so that a second quick shot does not also count as the retake.
    if (retaken) setLatest(undefined);
    const { photoIds, complete } = await keep(
      intake,
      retaken && { replaces: retaken.id, ...agreed },
    );
    const photoId = photoIds.at(-1);
    if (!photoId || !navigation.isFocused()) return;
    readShots(photoIds);

    if (intake.answer) {
      setLatest({ photoId, retaking: false });
      onward.afterAnswer(photoId, intake.answer);
    } else if (several || !complete) setLatest({ photoId, retaking: false });
    else if (photoIds.length === 1)
      navigation.replace('PhotoTagging', { shipmentId, photoId });
    else {
      notify(
        i18n.t(
          '{count, plural, one {# photo} other {# photos}} saved. Open one to tag it.',
          { count: photoIds.length },
        ),
      );
      leave();
    }
  }

  return (
    <CameraPage
      title={
        <StepSwitch
          reference={shipment.reference}
          steps={steps}
          step={step}
          photos={photos}
          onChoose={id => navigation.setParams({ stepId: id })}
        />
      }
      active={focused}
      locates
      picksSeveral
      continuous={several}
      failures={failures}
      option={<SeveralPhotosSwitch />}
      onward={several ? onward.button : undefined}
      // A retake keeps the old photo's answer, which a Pass must not overwrite.
      question={
        check && !retaken ? `${check.id} ${stepPhotos.length}` : undefined
      }
      onPictures={take}
      onClose={leave}
      brief={
        <>
          <WrongBoxWarning shipment={shipment} photos={photos} />
          <LateWarning shipment={shipment} />
          <StepBrief
            step={step}
            check={check}
            photos={stepPhotos}
            shipment={shipment}
          />
        </>
      }
      tally={
        lastPhoto &&
        (several || justTaken) && (
          <ShotCounter
            count={stepPhotos.length}
            lastPhotoId={lastPhoto.id}
            onOpen={() =>
              navigation.navigate('PhotoTagging', {
                shipmentId,
                photoId: lastPhoto.id,
              })
            }
            retake={
              replaceable && {
                on: !!retaken,
                toggle: () =>
                  retaken
                    ? setLatest({ photoId: replaceable.id, retaking: false })
                    : askToRetake(replaceable, () =>
                        setLatest({ photoId: replaceable.id, retaking: true }),
                      ),
              }
            }
          />
        )
      }
    />
  );
}
