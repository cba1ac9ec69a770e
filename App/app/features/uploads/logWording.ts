import { Platform } from 'react-native';

import { BRAND, countOf } from '@stowshot/data';

import { type LogLine, selectOutboxCounts } from '@app/data';
import type { Thunk } from '@app/redux';
import type { Tone } from '@app/theme';

import { version } from '../../../package.json';

export const EVENTS: Record<
  LogLine['event']['what'],
  { tone: Tone; describe: (times: number) => string }
> = {
  offline: { tone: 'waiting', describe: () => 'This device went offline' },
  connected: {
    tone: 'done',
    describe: () => 'This device is on a network again',
  },
  serverDown: { tone: 'waiting', describe: () => 'No answer from the server' },
  online: { tone: 'done', describe: () => 'The server was reached again' },
  pullFailed: {
    tone: 'wrong',
    describe: times => `Fetching changes failed ${countOf(times, 'time')}`,
  },
  caughtUp: { tone: 'done', describe: () => 'Up to date again' },
  sent: { tone: 'done', describe: times => `Sent ${countOf(times, 'change')}` },
  sendFailed: {
    tone: 'waiting',
    describe: times => `Sending failed ${countOf(times, 'time')}`,
  },
  refused: {
    tone: 'wrong',
    describe: times => `The server refused ${countOf(times, 'change')}`,
  },
};

/** The log as text, with the codes and the state of things that support will ask for. */
export function logForSupport(): Thunk<string> {
  return (_dispatch, getState) => {
    const state = getState();
    const { reach, pulledAt } = state.sync;
    const { total, photos, needAttention } = selectOutboxCounts(state);
    const lines = state.syncLog.lines.map(({ at, times, event }) =>
      [
        at,
        EVENTS[event.what].describe(times),
        event.reference,
        event.change,
        event.problem?.code,
        event.problem?.detail.replaceAll('\n', ' '),
      ]
        .filter(Boolean)
        .join(' | '),
    );
    return [
      `${BRAND.name} ${version} on ${Platform.OS}, ${new Date().toISOString()}`,
      `Server: ${state.session.serverUrl} (${reach})`,
      `Last up to date: ${pulledAt ?? 'not since the app was opened'}`,
      `Waiting: ${total}. Photos: ${photos}. Needing attention: ${needAttention}.`,
      '',
      ...lines,
    ].join('\n');
  };
}
