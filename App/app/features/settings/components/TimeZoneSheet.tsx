import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { zoneLabel } from '@stowshot/data';

import { EmptyState } from '@app/components/EmptyState';
import { Group } from '@app/components/Group';
import { ChoiceRow } from '@app/components/Row';
import { Sheet, SheetSearch } from '@app/components/Sheet';

import { findZones, timeNowIn } from '../timeZones';

interface TimeZoneSheetProps {
  value: string;
  onChoose: (name: string) => void;
  onClose: () => void;
}

export function TimeZoneSheet({
  value,
  onChoose,
  onClose,
}: TimeZoneSheetProps): ReactElement {
  const [query, setQuery] = useState('');
  const zones = findZones(query.trim() || value);

  return (
    <Sheet visible title="Time zone" scroll={false} onClose={onClose}>
      <SheetSearch
        label="Search time zones"
        placeholder="City or country"
        value={query}
        onChange={setQuery}
      >
        {zones.length === 0 ? (
          <EmptyState
            icon="magnify"
            title="No such place"
            message="Try the country, or the nearest large city."
          />
        ) : (
          <View role="radiogroup" aria-label="Time zones">
            <Group
              footer={query ? undefined : 'Search to choose another zone.'}
            >
              {zones.map(({ name, places, aliases }) => (
                <ChoiceRow
                  key={name}
                  label={zoneLabel(name)}
                  detail={`${timeNowIn(name)} · ${places}`}
                  selected={aliases.includes(value)}
                  onPress={() => {
                    onClose();
                    onChoose(name);
                  }}
                />
              ))}
            </Group>
          </View>
        )}
      </SheetSearch>
    </Sheet>
  );
}
