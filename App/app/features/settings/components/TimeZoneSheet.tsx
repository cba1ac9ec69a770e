import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';

import { i18n, joinSentences, zoneLabel } from '@stowshot/data';

import { EmptyState, LoadingState } from '@app/components/EmptyState';
import { Group } from '@app/components/Group';
import { ChoiceRow } from '@app/components/Row';
import { Sheet, SheetSearch } from '@app/components/Sheet';
import { useLanguage } from '@app/language';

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
  const language = useLanguage();
  useEffect(() => void loadPlaces(language).then(setPlaces), [language]);
  const found = places && findZones(places, query.trim() || value);

  return (
    <Sheet visible title={i18n.t('Time zone')} scroll={false} onClose={onClose}>
      <SheetSearch
        label={i18n.t('Search time zones')}
        placeholder={i18n.t('City or country')}
        value={query}
        onChange={setQuery}
      >
        {!found && <LoadingState />}
        {found?.length === 0 && (
          <EmptyState
            icon="magnify"
            title={i18n.t('This place is not listed')}
            message={joinSentences([
              i18n.t('Try the country, or the nearest large city.'),
              language !== 'en' &&
                i18n.t('Most places are found only by their English names.'),
            ])}
          />
        )}
        {!!found?.length && (
          <View role="radiogroup" aria-label={i18n.t('Time zones')}>
            <Group
              footer={
                query ? undefined : i18n.t('Search to choose another zone.')
              }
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
