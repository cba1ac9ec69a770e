import { Mutex } from 'async-mutex';
import { once } from 'es-toolkit';

import { isNumberKind, type Reading, unexpectedBox } from '@stowshot/data';

import { aheadOfQueue, selectPhotos, useBackend } from '@app/data';
import { useDevice } from '@app/device';
import { everywhere, type Thunk, useStoreDispatch } from '@app/redux';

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

/**
 * A background reading that takes longer is queued behind other people's. Asking again makes the server put it first.
 */
const JOIN_MS = 2500;

/**
 * A connection can be up and still too weak for a photo. After this long, the device itself looks for a wrong
 * container.
 */
const SERVER_PATIENCE_MS = 6000;

/** A request that hangs must not hold up the device. */
const UNASKED_TURNS: Record<Reader, Mutex> = {
  server: new Mutex(),
  device: new Mutex(),
};

interface PhotoReadings {
  /**
   * Reads one photo at a time, and none twice. Null if that failed, or was `unwanted` before its turn. A photo that
   * could show a wrong box is read even so.
   */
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
  return (dispatch, getState, { actor }) => {
    const state = getState();
    const shipmentId = selectPhotos(state).get(photoId)?.shipmentId;
    const userId = actor()?.id;
    const boxes = selectExpectedBoxes(state, photoId);
    const [expected] = boxes;
    const finding = unexpectedBox(reading, boxes);
    if (!finding || !expected || !shipmentId || !userId) return;
    const { aspectRatio } = reading;
    const source = reader === 'server' ? 'ai' : 'ocr';
    dispatch(
      everywhere(
        wrongBoxSeen({
          userId,
          shipmentId,
          photoId,
          expected,
          finding,
          aspectRatio,
          source,
        }),
      ),
    );
  };
}

/** Waits for a reading under way, and starts another if it fails or takes too long. */
function join<Answer>(
  underWay: Promise<Answer>,
  afresh: () => Promise<Answer>,
  patienceMs = JOIN_MS,
): Promise<Answer> {
  return new Promise((resolve, reject) => {
    const askAgain = once(() => void afresh().then(resolve, reject));
    const timer = setTimeout(askAgain, patienceMs);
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

  const mayShowWrongBox = ({ photoId, kinds }: Subject): boolean =>
    kinds.includes('container') &&
    dispatch((_dispatch, getState) => selectExpectedBoxes(getState(), photoId))
      .length > 0;

  const inTurn: PhotoReadings['unasked'] = (reader, subject, unwanted) =>
    UNASKED_TURNS[reader].runExclusive<Reading | null>(() =>
      unwanted.aborted && !mayShowWrongBox(subject)
        ? null
        : (keptReading(reader, subject)?.answer ??
          start(reader, subject, false)),
    );

  return {
    unasked(reader, subject, unwanted) {
      const reading = inTurn(reader, subject, unwanted);
      if (reader === 'server' && mayShowWrongBox(subject))
        join(
          reading,
          () => inTurn('device', subject, unwanted),
          SERVER_PATIENCE_MS,
        ).catch(() => null);
      return reading.catch(() => null);
    },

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
