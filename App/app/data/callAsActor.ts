import {
  type Backend,
  type CallName,
  hasRole,
  ProblemError,
} from '@stowshot/data';

import type { Thunk } from '@app/redux';

/** These are about whoever holds the sign-in, not about the person at work. */
const SESSION_CALLS: CallName[] = [
  'checkIn',
  'getMe',
  'listChanges',
  'setWorkerLanguage',
  'unlockDevice',
];

/** Decides in whose name a call goes out. On a shared device it names the worker, or takes a visiting admin's sign-in. */
export function callAsActor(): Thunk<Backend['call']> {
  return (_dispatch, getState, { actor, backend, visitor }) =>
    (name, input, options) => {
      const holder = getState().session.user;
      const person = actor();
      if (!person || person.id === holder?.id || SESSION_CALLS.includes(name))
        return backend().call(name, input, options);
      // The worker began this on a shared device that has since been signed out or revoked.
      if (!holder?.isDevice) throw new ProblemError('not_signed_in');
      if (hasRole(person, 'admin'))
        return visitor.backend().call(name, input, options);
      const onBehalfOf = options?.onBehalfOf ?? person.id;
      return backend().call(name, input, { ...options, onBehalfOf });
    };
}
