import { i18n, titledLabel } from '@stowshot/data';

import { COLOUR, RULE, TEXT } from '../style';
import { type Box, type Canvas, filled, gap, shifted, stack } from './boxes';
import { caption } from './caption';
import type { Card, UnderPhotos } from './card';
import { cell, DENSITIES, valueFitter } from './cells';

function rowsOf(canvas: Canvas, { figure, left, width }: Card): Box[] {
  const density = DENSITIES.open;
  const fit = valueFitter(canvas, density);
  const rule = filled(canvas, gap(RULE), width, COLOUR.rule);
  const values = figure.tags.map(tag => {
    const label = titledLabel(tag.column.step, tag.column.item);
    const value =
      fit(tag, width) ??
      canvas.type.label(
        i18n.t('Given in full in the checklist'),
        TEXT.pointer,
        width,
      );
    return stack([rule, cell(canvas, density, label, value, width)]);
  });
  return [caption(canvas, density, figure, width), ...values].map(row =>
    shifted(row, left),
  );
}

/** The Checklist layout: under each photo only the values that it has, so that no cell is blank. */
export function ownValues(canvas: Canvas, cards: readonly Card[]): UnderPhotos {
  return { tables: cards.map(card => rowsOf(canvas, card)), overflow: [] };
}
