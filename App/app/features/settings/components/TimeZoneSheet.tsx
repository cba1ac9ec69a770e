import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';

import { zoneLabel } from '@stowshot/data';

import { EmptyState, LoadingState } from '@app/components/EmptyState';
import { Group } from '@app/components/Group';
import { ChoiceRow } from '@app/components/Row';
import { Sheet, SheetSearch } from '@app/components/Sheet';

import { loadPlaces, type Place } from '../places';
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
  const [places, setPlaces] = useState<Place[]>();
  useEffect(() => void loadPlaces().then(setPlaces), []);
  const found = places && findZones(places, query.trim() || value);

  return (
    <Sheet visible title="Time zone" scroll={false} onClose={onClose}>
      <SheetSearch
        label="Search time zones"
        placeholder="City or country"
        value={query}
        onChange={setQuery}
      >
        {!found && <LoadingState />}
        {found?.length === 0 && (
          <EmptyState
            icon="magnify"
            title="This place is not listed"
            message="Try the country, or the nearest large city."
          />
        )}
        {!!found?.length && (
          <View role="radiogroup" aria-label="Time zones">
            <Group
              footer={query ? undefined : 'Search to choose another zone.'}
            >
              {found.map(({ zone: { name, group }, label }) => (
                <ChoiceRow
                  key={name}
                  label={zoneLabel(name)}
                  detail={`${timeNowIn(name)} · ${label}`}
                  selected={group.includes(value)}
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
