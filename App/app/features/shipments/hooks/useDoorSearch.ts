import { useEffect, useRef, useState } from 'react';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { useStore } from 'react-redux';
import { v7 as newKey } from 'uuid';

import {
  awaitsReading,
  draftsForBox,
  type Finding,
  i18n,
  photographedBox,
  type PhotoLocation,
  ProblemError,
  type Reading,
  stepForDoor,
} from '@stowshot/data';

import type { Question } from '@app/components/Confirm';
import { useDiscardGuard, useDraftState } from '@app/components/Editor';
import { notify, notifyOfError } from '@app/components/Notice';
import {
  keepPhoto,
  pullShipment,
  selectShipments,
  selectStepsOf,
  selectUser,
  type Stamp,
  useIsShared,
  useOnline,
  useUser,
} from '@app/data';
import { type Picture, useDevice } from '@app/device';
import type { Intake } from '@app/features/camera/intake';
import {
  type TaskState,
  useReadingTask,
} from '@app/features/reading/hooks/useReadingTask';
import { useReadPicture } from '@app/features/reading/hooks/useReadPicture';
import { keepReading, type Reader } from '@app/features/reading/keptReadings';
import type { StackParams } from '@app/navigation/routes';
import {
  type AsyncThunk,
  type RootState,
  useStoreDispatch,
  useStoreSelector,
} from '@app/redux';

import { findDrafts, type FoundDrafts } from '../findDrafts';

const KINDS = ['container'] as const;

const discardQuestion = (): Question => ({
  title: i18n.t('Discard the photo?'),
  message: i18n.t('It has not been added to a shipment yet.'),
  confirmLabel: i18n.t('Discard'),
  cancelLabel: i18n.t({ id: 'Keep it [the photo]', message: 'Keep it' }),
  destructive: true,
});

interface Shot {
  picture: Picture;
  origin: Intake['origin'];
  location: PhotoLocation | undefined;
  /** It was taken before its shipment was chosen. */
  stamp: Stamp;
}

export interface SearchedDoor extends FoundDrafts {
  shot: Shot;
  reader: Reader;
  reading: Reading;
  box: Finding;
}

interface DoorSearch extends TaskState {
  /** Present while the person has to choose a draft, or start one. */
  door: SearchedDoor | undefined;
  search: (picture: Picture, intake: Intake) => void;
  /** Adds the door's photo to a shipment, and opens its tags. */
  addTo: (shipmentId: string) => Promise<void>;
  startOver: () => void;
}

/** Resolves to the form in which the person confirms the number. */
function keepDoor(
  { shot, reader, reading, box }: SearchedDoor,
  shipmentId: string,
): AsyncThunk<StackParams['PhotoTagging']> {
  return async (dispatch, getState) => {
    if (!selectShipments(getState()).has(shipmentId))
      await dispatch(pullShipment(shipmentId));
    const shipment = selectShipments(getState()).get(shipmentId);
    if (!shipment) throw new ProblemError('not_found');
    const step = stepForDoor(selectStepsOf(getState(), shipmentId));
    if (!step)
      throw new ProblemError('invalid', {
        detail: i18n.t('{reference} has no step to add the photo to.', {
          reference: shipment.reference,
        }),
      });

    const photoId = await dispatch(
      keepPhoto({ ...shot, shipmentId, stepId: step.id }),
    );
    keepReading(
      reader,
      { photoId, kinds: KINDS },
      { answer: Promise.resolve(reading), asked: false },
    );
    notify(
      i18n.t('Photo added to {reference}', { reference: shipment.reference }),
    );
    // A number that is tagged already would be refused as a duplicate.
    const fills =
      reader === 'server' &&
      awaitsReading(step, shipment) &&
      !shipment.taggedNumbers.includes(box.value);
    return { shipmentId, photoId, ...(fills && { aiFill: 'true' }) };
  };
}

/** Reads a door's container number, finds its drafts, and hands the photo to one of them. Leaving before that asks, unless an open form does. */
export function useDoorSearch(formIsOpen: boolean): DoorSearch {
  const navigation = useNavigation();
  const dispatch = useStoreDispatch();
  const online = useOnline();
  const { photoFiles, recognition } = useDevice();
  const readPicture = useReadPicture();
  const { run, busy, failure } = useReadingTask();
  const store = useStore<RootState>();
  const userId = useUser()?.id;
  // The photo waits for its taker while a shared device is locked. A sign-out deletes a phone's temporary pictures.
  const isShared = useIsShared();
  const [door, setDoor] = useDraftState<SearchedDoor | undefined>(
    'door',
    undefined,
    isShared,
  );
  const shipments = useStoreSelector(selectShipments);
  const [held, setHeld] = useState(door?.shot.picture);
  const [opening, setOpening] = useState(false);
  /** Gloves tap twice, and a picture can be kept only once. */
  const keeping = useRef<Promise<unknown>>(null);
  const withoutAsking = useDiscardGuard(
    !formIsOpen && (busy || !!door),
    discardQuestion,
  );

  useEffect(() => {
    if (!held) return;
    const release = (): void => photoFiles.release(held);
    return () => {
      if (isShared && selectUser(store.getState())?.id !== userId) return;
      void Promise.resolve(keeping.current).then(release, release);
    };
  }, [photoFiles, held, isShared, store, userId]);

  async function look(shot: Shot): Promise<SearchedDoor> {
    const byServer = online
      ? await readPicture(shot.picture, { kinds: KINDS.join() }).catch(
          () => null,
        )
      : null;
    const reading: Reading =
      byServer ??
      (await recognition
        .readNumbers(shot.picture, KINDS)
        .catch(() => Promise.reject(new ProblemError('reading_failed'))));
    const box = photographedBox(reading);
    if (!box)
      throw new ProblemError('invalid', {
        detail: i18n.t(
          'No whole container number could be read. Move closer and try again.',
        ),
      });
    const found = await dispatch(findDrafts(box.value));
    return {
      ...found,
      shot,
      reading,
      box,
      reader: byServer ? 'server' : 'device',
    };
  }

  async function add(
    searched: SearchedDoor,
    shipmentId: string,
  ): Promise<void> {
    if (keeping.current) return;
    const kept = dispatch(keepDoor(searched, shipmentId));
    keeping.current = kept;
    const params = await kept.catch((error: unknown) => {
      keeping.current = null;
      throw error;
    });
    if (!navigation.isFocused()) return;
    await withoutAsking(() =>
      navigation.dispatch(state => {
        const routes = [
          ...state.routes.slice(0, -1),
          { key: newKey(), name: 'ShipmentDetail', params: { shipmentId } },
          { key: newKey(), name: 'PhotoTagging', params },
        ];
        return CommonActions.reset({
          ...state,
          routes,
          index: routes.length - 1,
        });
      }),
    );
  }

  function follow(searched: SearchedDoor): void {
    const [only, other] = searched.drafts;
    if (!only || other) return setDoor(searched);
    setOpening(true);
    add(searched, only.id).catch((error: unknown) => {
      notifyOfError(error);
      setOpening(false);
      setDoor(searched);
    });
  }

  return {
    busy: busy || opening,
    failure,
    door: door && {
      ...door,
      // A colleague may submit one while the person chooses.
      drafts: draftsForBox(
        door.box.value,
        door.drafts.map(found => shipments.get(found.id) ?? found),
      ),
    },
    search(picture, { origin, location }) {
      if (keeping.current) return photoFiles.release(picture);
      const stamp = dispatch((_dispatch, _getState, { clock }) =>
        clock.stamp(),
      );
      setHeld(picture);
      run(() => look({ picture, origin, location, stamp }), follow);
    },
    addTo: async shipmentId => door && add(door, shipmentId),
    startOver: () => setDoor(undefined),
  };
}
