import { useEffect } from 'react';

import { knownLanguage } from '@stowshot/data';

import { selectDeviceLanguage } from '@app/data';
import { useDevice } from '@app/device';
import { learn } from '@app/language';
import { useStoreSelector } from '@app/redux';

/** Has every worker's language ready before their turn, which may come offline. Each check-in tries again for any that is missing. */
export function useCrewLanguages(): void {
  const { languages } = useDevice();
  const roster = useStoreSelector(state => state.crew.roster);
  const ofDevice = useStoreSelector(state =>
    selectDeviceLanguage(state, languages),
  );

  useEffect(() => {
    const ofWorkers = (roster?.workers ?? []).flatMap(
      ({ language }) => knownLanguage(language) ?? [],
    );
    for (const language of new Set([ofDevice, ...ofWorkers]))
      void learn(language, languages);
  }, [languages, ofDevice, roster]);
}
