// A template names its columns by item id, but masters change and a template serves them all.
// These rules find the tags that each column means in one shipment.
import type { Photo } from '../model/photo';
import type { Shipment } from '../model/shipment';
import type { Step } from '../model/step';
import { isNumberKind } from '../numbers';
import { indexColumns, type ReportColumn, toldApart } from './reports';
import { currentSteps } from './shipment-steps';

export interface PrintedColumn extends ReportColumn {
  /** The items whose values fill it: its own, and deleted or foreign ones that mean the same. */
  itemIds: string[];
}

interface ColumnSources {
  shipment: Pick<Shipment, 'masterId'>;
  allSteps: readonly Step[];
  frozenSteps?: readonly Step[] | undefined;
  formerLabels: Record<string, string[]>;
  photos: readonly Pick<Photo, 'tags'>[];
}

const fold = (label = ''): string => label.toLowerCase();

/** What settles a choice between several tags of one name, the weightiest first. */
const TRAITS: ((column: ReportColumn) => string)[] = [
  ({ item }) => fold(item.label),
  ({ title }) => fold(title?.label),
  ({ step }) => fold(step.name),
];

/** Those of the candidates that mean the same as a tag: of its kind, and with a label that both have had. */
function namesakes(
  tag: ReportColumn,
  candidates: readonly ReportColumn[],
  { allSteps, formerLabels }: ColumnSources,
): ReportColumn[] {
  const labelsOf = ({ item }: ReportColumn): string[] =>
    [item.label, ...(formerLabels[item.id] ?? [])].map(fold);
  const { kind } = tag.item;
  const labels = labelsOf(tag);
  const ofKind = candidates.filter(({ item }) => item.kind === kind);
  const named = ofKind.filter(other =>
    labelsOf(other).some(label => labels.includes(label)),
  );
  if (named.length === 0 && isNumberKind(kind) && ofKind.length === 1) {
    // One master's only seal is another's only seal, whatever each calls it.
    const hasSibling = currentSteps(allSteps, tag.step.masterId)
      .flatMap(step => step.items)
      .some(item => item.kind === kind && item.id !== tag.item.id);
    return hasSibling ? [] : ofKind;
  }
  return TRAITS.reduce((left, trait) => {
    const closer = left.filter(other => trait(other) === trait(tag));
    return closer.length > 0 ? closer : left;
  }, named);
}

/**
 * The columns that a template prints for a shipment. A chosen tag that the shipment's steps do not ask for gives
 * way to its namesakes there. Without any, another master's tag is left out, unless a photo has a value for it.
 */
export function columnsFor(
  itemIds: readonly string[],
  sources: ColumnSources,
): PrintedColumn[] {
  const { shipment, allSteps, frozenSteps, photos } = sources;
  const latest = indexColumns(allSteps);
  const known = new Map([...latest, ...indexColumns(frozenSteps ?? [])]);
  const lookUpAll = (ids: Iterable<string>): ReportColumn[] =>
    [...ids].flatMap(id => known.get(id) ?? []);

  const followed = frozenSteps ?? currentSteps(allSteps, shipment.masterId);
  const askedIds = new Set(
    followed.flatMap(step => step.items.map(item => item.id)),
  );
  const asked = lookUpAll(askedIds);
  // Values under a tag that was deleted, or that came along from another master.
  const strays = lookUpAll(
    new Set(photos.flatMap(({ tags }) => tags.map(tag => tag.tagItemId))),
  ).filter(({ item }) => !askedIds.has(item.id));
  // A snapshot lacks the label that its tag has been given since.
  const formerLabels = { ...sources.formerLabels };
  for (const [id, labels] of Object.entries(formerLabels))
    formerLabels[id] = labels.concat(latest.get(id)?.label ?? []);
  const alike = (tag: ReportColumn, among: ReportColumn[]): ReportColumn[] =>
    among.includes(tag)
      ? [tag]
      : namesakes(tag, among, { ...sources, formerLabels });

  const deleted = [...known.values()].filter(
    ({ step, archived }) => archived && step.masterId === shipment.masterId,
  );
  const heirsOf = (tag: ReportColumn): ReportColumn[] => {
    const direct = alike(tag, asked);
    // A tag that was renamed, deleted and added again is found through the deleted one, which had both labels.
    return direct.length > 0
      ? direct
      : alike(tag, deleted).flatMap(old => alike(old, asked));
  };

  const printed = new Set<ReportColumn>();
  const columns = lookUpAll(itemIds).flatMap(chosen => {
    const heirs = heirsOf(chosen);
    const joins = (stray: ReportColumn): boolean =>
      alike(stray, heirs.length > 0 ? asked : [...asked, chosen]).some(
        heir => heir === chosen || heirs.includes(heir),
      );
    const isOwn = chosen.step.masterId === shipment.masterId;
    const tags = new Set([
      ...(heirs.length === 0 && isOwn ? [chosen] : heirs),
      ...strays.filter(joins),
    ]);

    // Tags share a cell only if its heading is true of each.
    const cells: PrintedColumn[] = [];
    for (const tag of tags) {
      if (printed.has(tag)) continue;
      printed.add(tag);
      const shared = cells.find(
        ({ label, title }) =>
          fold(label) === fold(tag.label) &&
          (tag.archived || title?.label === tag.title?.label),
      );
      if (shared) shared.itemIds.push(tag.item.id);
      else cells.push({ ...tag, itemIds: [tag.item.id] });
    }
    return cells;
  });
  return toldApart(columns);
}
