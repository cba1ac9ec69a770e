import { byTimeTaken, type Photo, stepsOfShipment } from '@stowshot/data';

import type { ReportContent } from '../content';

/** One step and its photos, oldest first. */
export interface Chapter {
  name: string;
  photos: Photo[];
}

/** A photo under the number by which a reader can cite it. */
export interface Figure {
  number: number;
  photo: Photo;
  chapter: Chapter;
}

export function chaptersOf(content: ReportContent): Chapter[] {
  const photos = content.photos.toSorted(byTimeTaken);
  const steps = stepsOfShipment({
    ...content,
    masterId: content.shipment.masterId,
  });
  return steps.map(({ id, name }) => ({
    name,
    photos: photos.filter(photo => photo.stepId === id),
  }));
}

export function figuresOf(chapters: readonly Chapter[]): Figure[] {
  return chapters
    .flatMap(chapter => chapter.photos.map(photo => ({ photo, chapter })))
    .map((figure, index) => ({ ...figure, number: index + 1 }));
}

export function opensChapter({ photo, chapter }: Figure): boolean {
  return chapter.photos[0] === photo;
}

export function countPhotos({ photos }: { photos: readonly Photo[] }): string {
  return photos.length === 1 ? '1 photo' : `${photos.length} photos`;
}
