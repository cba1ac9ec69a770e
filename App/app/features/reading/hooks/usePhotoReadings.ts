import { Mutex } from 'async-mutex';
import { once } from 'es-toolkit';

import { isNumberKind, type Reading, unexpectedBox } from '@stowshot/data';

import { aheadOfQueue, selectPhotos, useBackend } from '@app/data';
import { useDevice } from '@app/device';
import { type Thunk, useStoreDispatch } from '@app/redux';

import {
  keepReading,
  keptReading,
  type Reader,
  type Subject,
} from '../keptReadings';
import { selectExpectedBoxes } from '../selectExpectedBoxes';
import { wrongBoxSeen } from '../slice';
import { usePhotoFile, useWaitingFile } from './usePhotoFile';
import { useReadPicture } from './useReadPicture';

/** An unasked reading that takes longer is behind other people's. Asking again makes the server promote it. */
const JOIN_MS = 2500;

/** A request that hangs must not hold up the device. */
const UNASKED_TURNS: Record<Reader, Mutex> = {
  server: new Mutex(),
  device: new Mutex(),
};

interface PhotoReadings {
  /** Reads one photo at a time, and none twice. Null if that failed, or was `unwanted` before its turn. */
  unasked: (
    reader: Reader,
    subject: Subject,
    unwanted: AbortSignal,
  ) => Promise<Reading | null>;
  /** Answers from the unasked reading, the first time. If that fails, it reads afresh. */
  askServer: (subject: Subject) => Promise<Reading>;
  askDevice: (subject: Subject) => Promise<Reading>;
}

function noteWrongBox(
  reader: Reader,
  photoId: string,
  reading: Reading,
): Thunk {
  return (dispatch, getState) => {
    const state = getState();
    const shipmentId = selectPhotos(state).get(photoId)?.shipmentId;
    const userId = state.session.user?.id;
    const boxes = selectExpectedBoxes(state, photoId);
    const [expected] = boxes;
    const finding = unexpectedBox(reading, boxes);
    if (!finding || !expected || !shipmentId || !userId) return;
    const { aspectRatio } = reading;
    const source = reader === 'server' ? 'ai' : 'ocr';
    dispatch(
      wrongBoxSeen({
        userId,
        shipmentId,
        photoId,
        expected,
        finding,
        aspectRatio,
        source,
      }),
    );
  };
}

function join(
  underWay: Promise<Reading>,
  afresh: () => Promise<Reading>,
): Promise<Reading> {
  return new Promise((resolve, reject) => {
    const askAgain = once(() => void afresh().then(resolve, reject));
    const timer = setTimeout(askAgain, JOIN_MS);
    void underWay.then(resolve, askAgain).finally(() => clearTimeout(timer));
  });
}

/** Reads the numbers in a shipment's photos, and notes any box that is not the expected one. */
export function usePhotoReadings(): PhotoReadings {
  const backend = useBackend();
  const dispatch = useStoreDispatch();
  const { recognition } = useDevice();
  const readPicture = useReadPicture();
  const withFile = usePhotoFile();
  const withWaitingFile = useWaitingFile();

  async function onServer(
    subject: Subject,
    background: boolean,
  ): Promise<Reading> {
    const { photoId: id } = subject;
    const options = { kinds: subject.kinds.join(), background };
    return (
      (await withWaitingFile(id, picture => readPicture(picture, options))) ??
      backend.call('readStoredPhoto', { id, ...options })
    );
  }

  const onDevice = ({ photoId, kinds }: Subject): Promise<Reading> =>
    withFile(photoId, picture =>
      recognition.readNumbers(picture, kinds.filter(isNumberKind)),
    );

  function start(
    reader: Reader,
    subject: Subject,
    asked: boolean,
  ): Promise<Reading> {
    const answer = (
      reader === 'server' ? onServer(subject, !asked) : onDevice(subject)
    ).then(reading => {
      dispatch(noteWrongBox(reader, subject.photoId, reading));
      return reading;
    });
    keepReading(reader, subject, { answer, asked });
    return answer;
  }

  return {
    unasked: (reader, subject, unwanted) =>
      UNASKED_TURNS[reader]
        .runExclusive<Reading | null>(() =>
          unwanted.aborted
            ? null
            : (keptReading(reader, subject)?.answer ??
              start(reader, subject, false)),
        )
        .catch(() => null),

    askServer(subject) {
      const afresh = (): Promise<Reading> => start('server', subject, true);
      const kept = keptReading('server', subject);
      if (!kept || kept.asked) return afresh();
      keepReading('server', subject, { ...kept, asked: true });
      return dispatch(aheadOfQueue(() => join(kept.answer, afresh)));
    },

    askDevice(subject) {
      const afresh = (): Promise<Reading> => start('device', subject, true);
      return keptReading('device', subject)?.answer.catch(afresh) ?? afresh();
    },
  };
}
