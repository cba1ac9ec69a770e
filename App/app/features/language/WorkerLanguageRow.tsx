import type { ReactElement } from 'react';

import { IconTile } from '@app/components/Icon';
import { selectOwnLanguage, workerLanguagesChosen } from '@app/data';
import { everywhere, useStoreDispatch, useStoreSelector } from '@app/redux';

import { LanguageRow } from './LanguageRow';
import { OWN_LANGUAGES } from './LanguageSheet';

/** On a shared device. The choice holds at once, offline too, and reaches the server with the next check-in. */
export function WorkerLanguageRow({
  workerId,
}: {
  workerId: string;
}): ReactElement {
  const dispatch = useStoreDispatch();
  return (
    <LanguageRow
      leading={<IconTile name="translate" />}
      choices={OWN_LANGUAGES}
      value={useStoreSelector(selectOwnLanguage) ?? null}
      onChange={language =>
        dispatch(everywhere(workerLanguagesChosen({ [workerId]: language })))
      }
    />
  );
}
