import { useEffect } from 'react';

import { noteActivity } from '@app/data';
import {
  countDelaysDown,
  lockIfDue,
  selectIsVisitOver,
  visitEnded,
} from '@app/data/crew';
import { useDevice } from '@app/device';
import { useAppInView } from '@app/hooks/useAppInView';
import { useStoreDispatch, useStoreSelector } from '@app/redux';

import { useCheckIns } from './hooks/useCheckIns';
import { useCrewLanguages } from './hooks/useCrewLanguages';

const LOOK_EVERY_MS = 5000;

/** Draws nothing. On a shared device, keeps the roster fresh and locks when it is time. */
export function CrewManager(): null {
  const dispatch = useStoreDispatch();
  const device = useDevice();
  const inView = useAppInView();
  const isVisitOver = useStoreSelector(selectIsVisitOver);
  useCheckIns();
  useCrewLanguages();

  useEffect(
    () => device.watchActivity?.(() => dispatch(noteActivity())),
    [device, dispatch],
  );

  // Timers stand still out of view, so it also looks on coming back.
  useEffect(() => {
    function look(): void {
      dispatch(lockIfDue());
      dispatch(countDelaysDown());
    }
    look();
    const timer = setInterval(look, LOOK_EVERY_MS);
    return () => clearInterval(timer);
  }, [dispatch, inView]);

  useEffect(() => {
    if (isVisitOver) dispatch(visitEnded());
  }, [dispatch, isVisitOver]);

  return null;
}
