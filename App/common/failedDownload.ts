import { i18n, ProblemError } from '@stowshot/data';

/** Why a file did not come, given the status with which the server answered, if it did. */
export function failedDownload(status?: number): ProblemError {
  if (!status) return new ProblemError('unreachable');
  if (status === 404) return new ProblemError('not_found');
  return new ProblemError('unavailable', {
    detail: i18n.t(
      'The file could not be downloaded. The server answered {status}.',
      { status },
    ),
  });
}
