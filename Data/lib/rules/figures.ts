import type { Photo, PhotoTag } from '../model/photo';
import type { Presentation } from '../model/presentation';
import type { Shipment } from '../model/shipment';
import type { Step } from '../model/step';
import { mismatchesOf, mismatchOfTag } from './expectations';
import { type Flag, flagsOf } from './flags';
import { type NumberedPhoto, numberPhotos } from './photo-numbers';
import { indexColumns, type ReportColumn } from './reports';
import { indexItems, stepsOfShipment } from './shipment-steps';
import { presentTag } from './tag-values';

/** A shipment with its photos, and the steps that give their tags a meaning. */
export interface FigureSources {
  shipment: Shipment;
  photos: readonly Photo[];
  /** At least every step, archived or not, of the masters that the shipment and its photos draw on. */
  allSteps: readonly Step[];
  /** The snapshot of a submitted or closed shipment. */
  frozenSteps?: readonly Step[] | undefined;
}

export interface FigureTag extends PhotoTag {
  column: ReportColumn;
  shown: Presentation;
  /** It is a failed check, or part of a mismatch. */
  flagged: boolean;
}

/** A photo as a customer is shown it, in a report or through a link. */
export interface Figure extends NumberedPhoto {
  /** In the master's order. */
  tags: FigureTag[];
  flags: Flag[];
}

/** One of a shipment's steps, with its photos. */
export interface Chapter {
  step: Step;
  figures: Figure[];
}

export function chaptersOf(sources: FigureSources): Chapter[] {
  const { shipment, photos, allSteps, frozenSteps = [] } = sources;
  const knownSteps = [...allSteps, ...frozenSteps];
  const items = indexItems(knownSteps);
  const columns = indexColumns(knownSteps);
  const mismatches = mismatchesOf(shipment);

  const explain = (tag: PhotoTag): FigureTag[] => {
    const column = columns.get(tag.tagItemId);
    if (!column) return [];
    const { kind } = column.item;
    const shown = presentTag(column.item, tag);
    const flagged =
      shown.result === 'fail' ||
      mismatchOfTag(mismatches, kind, tag) !== undefined;
    return [{ ...tag, column, shown, flagged }];
  };
  const steps = stepsOfShipment({ ...sources, masterId: shipment.masterId });
  const figures = numberPhotos(steps, photos).map(numbered => ({
    ...numbered,
    tags: numbered.photo.tags
      .flatMap(explain)
      .sort((a, b) => a.column.item.order - b.column.item.order),
    flags: flagsOf(numbered.photo, items, mismatches),
  }));
  return steps.map(step => ({
    step,
    figures: figures.filter(figure => figure.step === step),
  }));
}
