import { i18n, type Step } from '@stowshot/data';

/** "3 photos", or "1 of 2 photos" while the step has too few. */
export function describeStepPhotos({ minPhotos }: Step, count: number): string {
  if (count < minPhotos)
    return i18n.t(
      '{taken} of {count, plural, one {# photo} other {# photos}}',
      { taken: count, count: minPhotos },
    );
  return count > 0
    ? i18n.t('{count, plural, one {# photo} other {# photos}}', { count })
    : i18n.t('No photos');
}
