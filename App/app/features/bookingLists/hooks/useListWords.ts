import {
  i18n,
  LIST_FIELDS,
  type ListTags,
  listTagsOf,
  lookUp,
  NAMED_FIELDS,
  presentTag,
  typedTag,
  type Words,
} from '@stowshot/data';

import {
  useAllSteps,
  useCustomers,
  useMasterName,
  useSiteClocks,
  useSites,
} from '@app/data';
import { useWorded } from '@app/language';

export interface ListWords {
  tags: ListTags;
  labelOf: (field: string) => string;
  /** A due time is shown as it is at this site. */
  textOf: (field: string, value: string, siteId?: string | null) => string;
}

/** How the fields of a list, and their values, are shown. */
export function useListWords(): ListWords {
  const steps = useAllSteps();
  const tags = useWorded(() => listTagsOf(steps), [steps]);
  const filings = [...useCustomers(), ...useSites()];
  const masterName = useMasterName();
  const clockAt = useSiteClocks();

  return {
    tags,
    labelOf: field =>
      lookUp<string, Words>(LIST_FIELDS, field)?.() ??
      tags.get(field)?.[0]?.label ??
      i18n.t('Expected value'),
    textOf(field, value, siteId) {
      if (field === 'dueAt') return clockAt(siteId).format(value);
      if (field === 'masterId') return masterName(value) ?? '';
      if (field in NAMED_FIELDS)
        return filings.find(({ id }) => id === value)?.name ?? '';
      const [tag] = tags.get(field) ?? [];
      return tag ? presentTag(tag.item, typedTag(tag.item, value)).text : value;
    },
  };
}
