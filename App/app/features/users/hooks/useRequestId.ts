import { v7 as newId } from 'uuid';

import { useDraftState } from '@app/components/Editor';

/**
 * Gives a request the id that it had last time, so that the server knows a repeat after a lost reply. Once changed, it
 * gets a new one. A form that makes several requests names a `subject` for each.
 */
export function useRequestId(): (request: object, subject?: string) => string {
  const [last] = useDraftState(
    'requestIds',
    () => new Map<string, { content: string; id: string }>(),
  );
  return (request, subject = '') => {
    const content = JSON.stringify(request);
    const before = last.get(subject);
    const id = before?.content === content ? before.id : newId();
    last.set(subject, { content, id });
    return id;
  };
}
