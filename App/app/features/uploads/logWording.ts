import { Platform } from 'react-native';

import { BRAND, i18n, inEnglish } from '@stowshot/data';

import { type LogLine, selectOutboxCounts } from '@app/data';
import type { Thunk } from '@app/redux';
import type { Tone } from '@app/theme';
import { problemInWords } from '@app/utils/keptProblem';

import { version } from '../../../package.json';

export const EVENTS: Record<
  LogLine['event']['what'],
  { tone: Tone; describe: (times: number) => string }
> = {
  offline: {
    tone: 'waiting',
    describe: () => i18n.t('This device went offline'),
  },
  connected: {
    tone: 'done',
    describe: () => i18n.t('This device is on a network again'),
  },
  serverDown: {
    tone: 'waiting',
    describe: () => i18n.t('No answer from the server'),
  },
  online: {
    tone: 'done',
    describe: () => i18n.t('The server was reached again'),
  },
  pullFailed: {
    tone: 'wrong',
    describe: times =>
      i18n.t(
        'Fetching changes failed {times, plural, one {# time} other {# times}}',
        { times },
      ),
  },
  caughtUp: { tone: 'done', describe: () => i18n.t('Up to date again') },
  sent: {
    tone: 'done',
    describe: times =>
      i18n.t('Sent {count, plural, one {# change} other {# changes}}', {
        count: times,
      }),
  },
  sendFailed: {
    tone: 'waiting',
    describe: times =>
      i18n.t('Sending failed {times, plural, one {# time} other {# times}}', {
        times,
      }),
  },
  refused: {
    tone: 'wrong',
    describe: times =>
      i18n.t(
        'The server refused {count, plural, one {# change} other {# changes}}',
        { count: times },
      ),
  },
};

/** The log as text, in English whoever copies it, with the codes and the state of things that support will ask for. */
export function logForSupport(): Thunk<string> {
  return (_dispatch, getState) => {
    const state = getState();
    const { reach, pulledAt } = state.sync;
    const { total, photos, needAttention } = selectOutboxCounts(state);
    const lines = state.syncLog.lines.map(({ at, times, event }) =>
      [
        at,
        inEnglish(() => EVENTS[event.what].describe(times)),
        event.reference,
        event.change,
        event.problem?.code,
        inEnglish(
          () => event.problem && problemInWords(event.problem),
        )?.replaceAll('\n', ' '),
      ]
        .filter(Boolean)
        .join(' | '),
    );
    return [
      /* eslint-disable lingui/no-unlocalized-strings -- for support, which reads every device's log in one language */
      `${BRAND.name} ${version} on ${Platform.OS}, ${new Date().toISOString()}`,
      `Server: ${state.session.serverUrl} (${reach})`,
      `Last up to date: ${pulledAt ?? 'not since the app was opened'}`,
      `Waiting: ${total}. Photos: ${photos}. Needing attention: ${needAttention}.`,
      /* eslint-enable lingui/no-unlocalized-strings */
      '',
      ...lines,
    ].join('\n');
  };
}
