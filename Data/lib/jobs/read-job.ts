// From the names in a job to ids. Names are matched as a booking list's are, however they were spelt.
import {
  type ListTag,
  listTagsOf,
  type NAMED_FIELDS,
  nameFinder,
} from '../booking-list/fields';
import { NOT_FOUND } from '../booking-list/read-row';
import { fieldProblem } from '../field-problem';
import { i18n } from '../language/i18n';
import type { ExpectedValue } from '../model/expectation';
import { allDiffer } from '../model/fields';
import type { Job, JobExpectation } from '../model/job';
import type { Step } from '../model/step';
import { normaliseExpected } from '../rules/expected-values';
import type { NamedChoice } from '../rules/named-choices';
import { indexItems } from '../rules/shipment-steps';
import { toSearchKey } from '../search';

type NamedField = keyof typeof NAMED_FIELDS;

const NAMED_IN = {
  customerId: 'customer',
  siteId: 'site',
  masterId: 'master',
} as const;

/** The job's customer, site or master. Null if it says that there is none, and undefined if it does not say. */
export async function chosenInJob(
  job: Job,
  field: NamedField,
  loadChoices: () => Promise<readonly NamedChoice[]>,
): Promise<string | null | undefined> {
  const [id, name] = [job[field], job[NAMED_IN[field]]];
  if (!name) return name === undefined ? id : (id ?? null);
  if (id)
    throw fieldProblem(
      NAMED_IN[field],
      i18n.t('Give a name or an id, not both'),
    );
  const found = nameFinder(await loadChoices())(name);
  if (!found) throw fieldProblem(NAMED_IN[field], NOT_FOUND[field]());
  return found.id;
}

/** A tag goes by its label with its title, or by its label alone. */
function tagIdOf(name: string, tags: ListTag[], path: string): string {
  const key = toSearchKey(name);
  const titled = tags.filter(({ label }) => toSearchKey(label) === key);
  const [tag, rival] =
    titled.length > 0
      ? titled
      : tags.filter(({ item }) => toSearchKey(item.label) === key);
  if (tag && !rival) return tag.item.id;
  throw fieldProblem(
    path,
    tag
      ? i18n.t(
          'This kind of job has several tags called “{name}”. Give the tagItemId.',
          { name },
        )
      : i18n.t('This kind of job has no tag called “{name}”', { name }),
  );
}

/** In the form in which they are stored. `steps` are those of the job's master. */
export function expectedInJob(
  expectations: readonly JobExpectation[],
  steps: readonly Step[],
): ExpectedValue[] {
  const tags = [...listTagsOf(steps).values()].flat();
  const expected = expectations.map(({ tag, tagItemId, value }, at) => ({
    tagItemId: tagItemId ?? tagIdOf(tag ?? '', tags, `expected.${at}.tag`),
    value: value ?? '',
  }));
  if (!allDiffer(expected.map(({ tagItemId }) => tagItemId)))
    throw fieldProblem(
      'expected',
      i18n.t('A tag can have only one expected value'),
    );
  return normaliseExpected(expected, indexItems(steps));
}
