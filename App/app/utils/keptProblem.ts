// A problem that a device keeps may be read later by someone with another language, so it is kept as codes.
import {
  detailInWords,
  i18n,
  lookUp,
  type Problem,
  PROBLEMS,
} from '@stowshot/data';

/** What the device itself has to say of a problem, beyond its code. The keys are stored, so they never change. */
const FAULTS = {
  deviceFailed: () => i18n.t('Something went wrong on this device. Try again.'),
  deviceFull: () =>
    i18n.t(
      "Not saved: this device's storage is full. Free some space and try again.",
    ),
  deviceUnwritable: () =>
    i18n.t(
      "Not saved: this device's storage could not be written to. Try again, and reopen Stowshot if that fails.",
    ),
  fileGone: () =>
    i18n.t(
      'This photo is no longer on this device. If it had reached the server, it has been deleted or retaken there.',
    ),
  proxyAnswered: status =>
    i18n.t('The server is not answering (error {status}). Try again shortly.', {
      status,
    }),
  unknownRefusal: serverSaid =>
    `${serverSaid}\n${i18n.t('Update Stowshot if you cannot put this right here.')}`,
} satisfies Record<string, (value: string) => string>;

interface Fault {
  kind: string;
  value: string;
}

/** A whole Problem is one too. So is a line of the sync log from an earlier version, which always has a `detail`. */
export interface KeptProblem
  extends Pick<Problem, 'code'>, Partial<Pick<Problem, 'title' | 'detail'>> {
  fault?: Fault;
}

/** The particulars of a problem that the device has found, and may keep. */
export function deviceFault(
  kind: keyof typeof FAULTS,
  value = '',
): { detail: string; fault: Fault } {
  return { detail: FAULTS[kind](value), fault: { kind, value } };
}

/** Keeps words only where they are the server's own, and more exact than the code. */
export function toKeep({
  code,
  title,
  detail,
  fault,
}: KeptProblem): KeptProblem {
  if (fault) return { code, fault };
  return detail === title ? { code } : { code, detail };
}

export function problemInWords({
  fault,
  detail,
  ...problem
}: KeptProblem): string {
  const own =
    fault &&
    lookUp<string, (value: string) => string>(
      FAULTS,
      fault.kind,
    )?.(fault.value);
  if (own) return own;
  return detail === undefined
    ? PROBLEMS[problem.code].message()
    : detailInWords({ ...problem, detail });
}
