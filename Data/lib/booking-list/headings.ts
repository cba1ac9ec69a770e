// What a heading most likely means.
import { i18n, inEveryLanguage } from '../language/i18n';
import { ProblemError } from '../problems';
import { namesUnit, unitSymbol } from '../quantities/units';
import {
  DAMAGE_PHOTOS_HEADING,
  IDENTITY,
  LIST_FIELDS,
  type Office,
  type OwnField,
} from './fields';
import type { SheetRow } from './sheet';

const NO =
  '((n|no|nr|num|nbr|number|id)s?|numm?er|(n|no|numero)(d[eiou]|del)?)';
const REF = '(ref|reference)';
const CONTAINER = '(container|cntr|ctnr|cont)';
const ORDER = '(order|salesorder|purchaseorder|po|job|file|load|delivery)';

/** Plainest first: beside "Reference", a column "Order No." is just one more column. Other languages come last. */
const WORDINGS: Record<OwnField, string[]> = {
  reference: [
    REF,
    `(shipment|consignment)${REF}?|our${REF}`,
    `${ORDER}${REF}?|(your|customer|shippers?|export)${REF}`,
    'referen(z|za|cia|tie|cja|cyjny|s)|(so)?thamchieu|参考号',
    'auftrags?|pedido|commande|dossier|zleceni[ea]|订单号',
  ],
  containerNo: [
    CONTAINER,
    `${CONTAINER}(${NO})?\\d|equipment${NO}`,
    'contenedor|conteneur|contentor|kontenera?|socont(ainer)?|(集装)?箱号|柜号',
  ],
  bookingNo: [
    `(carrier)?(booking|bkg)${REF}?`,
    'buchungs?|boekings?|reserva(tion)?|prenotazione|rezerwacj[ai]|bookingu|sobooking|订舱号',
  ],
  sealNo: [
    'seal',
    `(carrier|line|container|bolt)seal|seal(${NO})?1`,
    '(shippers?|customs)seal',
    'siegel|zegel|plomb(en?|a|y)?|precinto|sello|scelle|sigillo|lacre|soseal|铅?封条?号',
  ],
  customerId: [
    '(customer|client)(name)?',
    'kunde|klant|cliente|klient|khachhang|客户',
  ],
  siteId: [
    'site(name)?',
    'warehouse|depot',
    'standort|lager|magazijn|almacen|entrepot|magazzino|magazyn|kho|仓库',
  ],
  masterId: ['(kind|type)ofjob|job(kind|type)'],
  dueAt: [
    'due(at|by|on|date((and)?time)?)?',
    'duetime|deadline',
    '(load(ing)?|stuffing)date',
    'cutoff(date)?|fallig(keit|am)?|termin|echeance|vencimiento|scadenza',
  ],
  dueTime: ['(due|load(ing)?)?time|(uhr)?zeit|tijd|h?ora|heure|godzina|时间'],
  timeZone: ['timezone'],
};

const PATTERNS = Object.entries(WORDINGS).map(([field, wordings]) => {
  // "Customer No." holds no name.
  const number = IDENTITY.includes(field) ? `(${NO})?` : '';
  const ranks = wordings.map(
    words => new RegExp(`^${number}(${words})${number}$`),
  );
  return { field, ranks, label: LIST_FIELDS[field as OwnField] };
});

/** Only the letters and digits count, so "CONTAINER #" and "container_no" are plain wordings too. */
export function headingKey(cell: string): string {
  return cell
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\((optional|required)\)|[^\p{L}\p{N}]/gu, '');
}

/** "Gross weight (kg)" gives its name and "kg". */
export function splitHeading(cell: string): [name: string, aside: string] {
  const aside = /[(（[]([^()（）[\]]*)[)）\]]$/.exec(cell);
  return [cell.slice(0, aside?.index), aside?.[1] ?? ''];
}

/** For each field, the places of the cells that name it in the plainest wording that this row has. */
export function wordedPlaces({ cells }: SheetRow): Map<string, number[]> {
  const named = cells.flatMap((cell, place) =>
    cell
      ? {
          place,
          key: headingKey(cell),
          bare: headingKey(splitHeading(cell)[0]),
        }
      : [],
  );
  const places = new Map<string, number[]>();
  for (const { field, ranks, label } of PATTERNS) {
    // Last comes the heading of Stowshot's own export, however it has been translated.
    const own = inEveryLanguage(label).map(headingKey);
    const found = [...ranks, { test: (key: string) => own.includes(key) }]
      .map(rank =>
        named.filter(({ key, bare }) =>
          rank.test(field === 'dueAt' ? bare : key),
        ),
      )
      .find(each => each.length > 0);
    if (found)
      places.set(
        field,
        found.map(({ place }) => place),
      );
  }
  // Anywhere but beside the due date, it may be the time of something else.
  const beside = (places.get('dueAt')?.[0] ?? NaN) + 1;
  if (places.get('dueTime')?.includes(beside)) places.set('dueTime', [beside]);
  else places.delete('dueTime');
  return places;
}

const RIVALS: Partial<
  Record<string, (row: number, first: string, second: string) => string>
> = {
  reference: (row, first, second) =>
    i18n.t(
      'In row {row}, both “{first}” and “{second}” could be the reference column. Rename or remove one of them.',
      { row, first, second },
    ),
  containerNo: (row, first, second) =>
    i18n.t(
      'In row {row}, both “{first}” and “{second}” could be the container column. Rename or remove one of them.',
      { row, first, second },
    ),
  bookingNo: (row, first, second) =>
    i18n.t(
      'In row {row}, both “{first}” and “{second}” could be the booking column. Rename or remove one of them.',
      { row, first, second },
    ),
  sealNo: (row, first, second) =>
    i18n.t(
      'In row {row}, both “{first}” and “{second}” could be the seal column. Rename or remove one of them.',
      { row, first, second },
    ),
};

/** For a program, which sees no preview. */
export function refuseRivalHeadings(header: SheetRow): void {
  for (const [field, places] of wordedPlaces(header)) {
    const [first, second] = places.map(place => header.cells[place]);
    const detail =
      first && second && RIVALS[field]?.(header.number, first, second);
    if (detail) throw new ProblemError('invalid', { detail });
  }
}

const EXPECTED =
  /[(（]?(\b(expected|esperad[oa]|previst[oa]|oczekiwan[aey]|dự kiến)\b|预期|预计)[)）]?/i;

export function saysExpected(heading: string): boolean {
  return EXPECTED.test(heading);
}

/** For each heading, the field of the tag that it names, or ''. */
export function tagFieldsOf(
  { cells }: SheetRow,
  { tags }: Office,
  asking: boolean,
): string[] {
  // In Stowshot's own export, Plate is what the photos show, and no order.
  const marks = inEveryLanguage(DAMAGE_PHOTOS_HEADING);
  if (cells.some(cell => marks.includes(cell))) return [];
  const byName = new Map(
    [...tags.values()]
      .flat()
      .reverse()
      .flatMap(tag =>
        [tag.label, tag.item.label].map(
          name => [headingKey(name), tag] as const,
        ),
      ),
  );
  return cells.map(cell => {
    const plain = cell.replace(EXPECTED, '').trim();
    const [name, unit] = splitHeading(plain);
    const whole = byName.get(headingKey(plain));
    const tag = whole ?? byName.get(headingKey(name));
    if (!tag || !cell) return '';
    if (!whole && !namesUnit(unit, unitSymbol(tag.item.unit))) return '';
    // A column of remarks is seldom what the tag "Remarks" must say.
    const isFreeText = tag.item.kind === 'text' && plain === cell;
    return isFreeText && !asking ? '' : tag.field;
  });
}
