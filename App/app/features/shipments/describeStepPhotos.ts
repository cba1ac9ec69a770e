import { countOf, type Step } from '@stowshot/data';

/** "3 photos", or "1 of 2 photos" while the step has too few. */
export function describeStepPhotos({ minPhotos }: Step, count: number): string {
  if (count < minPhotos) return `${count} of ${countOf(minPhotos, 'photo')}`;
  return count > 0 ? countOf(count, 'photo') : 'No photos';
}
