import {
  byPlace,
  type Flag,
  flagsOf,
  type Photo,
  type Step,
  type TagItem,
} from '@stowshot/data';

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
  flags: Flag[];
}

export function chaptersOf(
  content: ReportContent,
  steps: readonly Step[],
): Chapter[] {
  const photos = content.photos.toSorted(byPlace);
  return steps.map(({ id, name }) => ({
    name,
    photos: photos.filter(photo => photo.stepId === id),
  }));
}

export function figuresOf(
  chapters: readonly Chapter[],
  items: ReadonlyMap<string, TagItem>,
): Figure[] {
  return chapters
    .flatMap(chapter => chapter.photos.map(photo => ({ photo, chapter })))
    .map((figure, index) => ({
      ...figure,
      number: index + 1,
      flags: flagsOf(figure.photo, items),
    }));
}

export function opensChapter({ photo, chapter }: Figure): boolean {
  return chapter.photos[0] === photo;
}
