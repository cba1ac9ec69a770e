import { type ReactElement, useState } from 'react';

import {
  i18n,
  joinWithCommas,
  type ListPreview,
  zoneLabel,
} from '@stowshot/data';

import { Banner } from '@app/components/Banner';
import { Group } from '@app/components/Group';
import { ChoiceRow, Row } from '@app/components/Row';
import { useBackend, useHasRole, useTimeZone } from '@app/data';
import { TimeZoneSheet } from '@app/features/settings/components/TimeZoneSheet';
import { problemOf } from '@app/utils/problemOf';

/** Of each kind. More than that are offered once these have been added. */
const MOST_NAMES = 100;

interface MissingNamesProps {
  missing: ListPreview['missing'];
  onAdded: () => void;
}

/** The customers and sites that a list names and the organisation lacks. An admin adds them in one go. */
export function MissingNames({
  missing,
  onAdded,
}: MissingNamesProps): ReactElement | null {
  const backend = useBackend();
  const isAdmin = useHasRole('admin');
  const usualZone = useTimeZone();
  const [unticked, setUnticked] = useState<Partial<Record<string, boolean>>>(
    {},
  );
  const [zones, setZones] = useState(new Map<string, string>());
  const [zoning, setZoning] = useState<string>();
  const [adding, setAdding] = useState(false);
  const [failure, setFailure] = useState<{ title: string; message: string }>();
  const zoneOf = (site: string): string => zones.get(site) ?? usualZone;
  const names = (['customers', 'sites'] as const).flatMap(kind =>
    missing[kind].slice(0, MOST_NAMES).map(name => ({
      name,
      isSite: kind === 'sites',
      key: `${kind} ${name}`,
    })),
  );
  const ticked = names.filter(({ key }) => !unticked[key]);

  async function add(): Promise<void> {
    setAdding(true);
    setFailure(undefined);
    for (const { name, isSite } of ticked) {
      try {
        if (isSite)
          await backend.call('createSite', { name, timeZone: zoneOf(name) });
        else await backend.call('createCustomer', { name });
      } catch (error) {
        setFailure({
          title: i18n.t('“{name}” was not added', { name }),
          message: problemOf(error).detail,
        });
        break;
      }
    }
    setAdding(false);
    onAdded();
  }

  if (names.length === 0) return null;
  if (!isAdmin) {
    return (
      <Banner
        inset
        tone="waiting"
        title={i18n.t('Not in Stowshot yet: {names}', {
          names: joinWithCommas(names.map(({ name }) => name)),
        })}
        message={i18n.t(
          'Correct these names in the list, ask an admin to add them, or leave their column out.',
        )}
      />
    );
  }
  return (
    <>
      <Group
        label={i18n.t('Not in Stowshot yet')}
        footer={i18n.t(
          'Untick a name that is only misspelt, and correct it in the list.',
        )}
      >
        {names.flatMap(({ name, isSite, key }) => [
          <ChoiceRow
            key={key}
            multiple
            label={name}
            detail={
              isSite
                ? i18n.t({
                    id: 'Site [where cargo is loaded]',
                    message: 'Site',
                  })
                : i18n.t('Customer')
            }
            selected={!unticked[key]}
            onPress={() => setUnticked({ ...unticked, [key]: !unticked[key] })}
          />,
          isSite && !unticked[key] && (
            <Row
              key={`${key}/zone`}
              label={i18n.t('Time zone of {site}', { site: name })}
              value={zoneLabel(zoneOf(name))}
              onPress={() => setZoning(name)}
            />
          ),
        ])}
        <Row
          kind="action"
          icon="plus"
          label={
            adding
              ? i18n.t('Adding…')
              : i18n.t('Add {count, plural, one {# name} other {# names}}', {
                  count: ticked.length,
                })
          }
          disabled={adding || ticked.length === 0}
          onPress={() => void add()}
        />
      </Group>
      {failure && <Banner inset tone="wrong" {...failure} />}
      {zoning !== undefined && (
        <TimeZoneSheet
          value={zoneOf(zoning)}
          onChoose={zone => setZones(new Map(zones).set(zoning, zone))}
          onClose={() => setZoning(undefined)}
        />
      )}
    </>
  );
}
