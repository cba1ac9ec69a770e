import type { ReactElement } from 'react';

import { i18n, type Words } from '@stowshot/data';

import { Banner } from '@app/components/Banner';
import { Button } from '@app/components/Button';
import { EmptyState } from '@app/components/EmptyState';
import { Group } from '@app/components/Group';
import { Screen } from '@app/components/Screen';
import {
  isUpload,
  retryRequested,
  selectEntries,
  selectFormerWork,
  selectOwnEntries,
  selectSavableUploads,
  selectStuckIds,
  useOutage,
  useOutboxCounts,
} from '@app/data';
import {
  everywhere,
  type RootState,
  useStoreDispatch,
  useStoreSelector,
} from '@app/redux';
import { type KeptProblem, problemInWords } from '@app/utils/keptProblem';

import { BehindBanner } from '../components/BehindBanner';
import { HeldPhotosWarning } from '../components/HeldPhotosWarning';
import { OthersWorkGroup } from '../components/OthersWorkGroup';
import { RefusedChange } from '../components/RefusedChange';
import { RefusedPhotos } from '../components/RefusedPhotos';
import { SaveRow } from '../components/SaveRow';
import { SyncLog } from '../components/SyncLog';
import { WaitingRow } from '../components/WaitingRow';
import { describeOutbox } from '../describe';
import { useLeftByOthers } from '../hooks/useLeftByOthers';
import { groupRefused } from '../refusals';

/** The front of the line is what moves; the rest are counted. */
const ROWS_SHOWN = 30;
const CONFIRMED: Words = () =>
  i18n.t('The server has confirmed each of your photos and changes.');

const selectSetback = (state: RootState): KeptProblem | undefined =>
  Object.values(state.sync.attempts).find(attempt => attempt.setback)?.setback
    ?.reason;

export function UploadsScreen(): ReactElement {
  const dispatch = useStoreDispatch();
  const outage = useOutage();
  const counts = useOutboxCounts();
  const left = useLeftByOthers();
  const entries = useStoreSelector(selectEntries);
  const former = useStoreSelector(selectFormerWork);
  const stuck = useStoreSelector(selectStuckIds);
  const setback = useStoreSelector(selectSetback);
  const refused = groupRefused(useStoreSelector(selectOwnEntries));
  const waiting = entries.filter(entry => !entry.refusal);
  const savable = new Set(useStoreSelector(selectSavableUploads));
  const waitingPhotos = waiting
    .filter(isUpload)
    .filter(upload => savable.has(upload));
  const hidden = waiting.length - ROWS_SHOWN;

  return (
    <Screen
      title={i18n.t({
        id: 'Uploads [the screen of waiting work]',
        message: 'Uploads',
      })}
      subtitle={counts.total > 0 ? describeOutbox(counts) : left?.words}
      textOnly
      footer={
        !!(outage ? outage.retry : setback) && (
          <Button
            large
            icon="refresh"
            label={i18n.t('Retry')}
            busy={outage?.retry?.busy}
            onPress={() => dispatch(everywhere(retryRequested()))}
          />
        )
      }
    >
      {outage && (
        <Banner
          inset
          tone="waiting"
          icon="cloud-off-outline"
          title={outage.title}
          message={i18n.t(
            'Carry on working: everything is kept on this device, and is sent as soon as the server can be reached.',
          )}
        />
      )}
      <BehindBanner inset action={undefined} />
      {!outage && !!setback && (
        <Banner
          inset
          tone="waiting"
          icon="clock-outline"
          title={i18n.t('Sending will be tried again')}
          message={problemInWords(setback)}
        />
      )}
      <HeldPhotosWarning />
      {refused.slice(0, ROWS_SHOWN).map((work, index) => {
        const Card = isUpload(work.first) ? RefusedPhotos : RefusedChange;
        return <Card key={work.key} place={index} work={work} />;
      })}
      {waiting.length > 0 && (
        <Group
          label={i18n.t({ id: 'Waiting [to be sent]', message: 'Waiting' })}
          footer={
            hidden > 0
              ? i18n.t(
                  {
                    id: 'And {count, number} more after these. [waiting changes]',
                    message: 'And {count, number} more after these.',
                  },
                  { count: hidden },
                )
              : undefined
          }
        >
          {waitingPhotos.length > 0 && <SaveRow uploads={waitingPhotos} />}
          {waiting.slice(0, ROWS_SHOWN).map(entry => (
            <WaitingRow
              key={entry.id}
              entry={entry}
              onHold={stuck.has(entry.id)}
            />
          ))}
        </Group>
      )}
      {counts.total === 0 && !left && (
        <EmptyState
          icon="cloud-check-outline"
          tone="done"
          title={i18n.t('Everything is uploaded')}
          message={CONFIRMED()}
        />
      )}
      <OthersWorkGroup />
      {left && former.length === 0 && (
        <Banner
          inset
          tone="done"
          icon="cloud-check-outline"
          title={i18n.t('Your own work is uploaded')}
          message={CONFIRMED()}
        />
      )}
      <SyncLog />
    </Screen>
  );
}
