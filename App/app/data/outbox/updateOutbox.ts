import type { AsyncThunk } from '@app/redux';

import { notSaved } from './notSaved';
import { type OutboxUpdate, outboxUpdated } from './slice';

/** Changes the outbox and resolves once that is stored. If it cannot be stored, it is undone. */
export function updateOutbox(update: OutboxUpdate): AsyncThunk {
  return async (dispatch, getState, { device, flushOutbox }) => {
    const before = getState().outbox.entries;
    const action = dispatch(outboxUpdated(update));
    try {
      await flushOutbox();
    } catch (error) {
      const ids = [
        ...(update.put ?? []).map(entry => entry.id),
        ...(update.remove ?? []),
      ];
      dispatch(
        outboxUpdated({
          remove: ids,
          put: ids.flatMap(id => before[id] ?? []),
        }),
      );
      throw notSaved(error);
    }
    // Other windows are told only after the write, so that one which is just opening either reads the change or hears
    // of it.
    device.windows.channel?.post(action);
  };
}
