import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { addressedYear } from '@/components/period/year-pager';
import { goBack, PushedScreen } from '@/components/screen';
import { useCommit } from '@/components/use-commit';
import { useWording } from '@/components/use-wording';
import { Button } from '@/design-system/button';
import { Footnote, RowGroup } from '@/design-system/card';
import { CheckRow } from '@/design-system/row';
import {
  holidaysToAdd,
  isMissing,
  LAST_LISTED_YEAR,
  likelyPlace,
  publicHolidaysOf,
} from '@/models/holidays/public-holidays';
import { capitalised, dotted } from '@/models/locale/formatters';
import { holidaysSaved } from '@/store/data-events';
import { useAppSelector, useData, usePorts, useToday } from '@/store/hooks';
import { PlaceFields } from './place-fields';

export default function PublicHolidaysScreen(): ReactNode {
  const { t, format } = useWording();
  const { language } = format.locale;
  const { holidays: existing } = useData();
  const { newId } = usePorts();
  const commit = useCommit();
  const year = addressedYear(useLocalSearchParams<{ year?: string }>().year, useToday());
  const deviceRegion = useAppSelector((state) => state.device.locale.region);
  const [place, setPlace] = useState(() => likelyPlace(deviceRegion, language));
  const [ticks, setTicks] = useState<Record<number, boolean>>({});

  const offered = publicHolidaysOf(place, year);
  const missing = offered.filter((holiday) => isMissing(existing, holiday));
  const chosen = missing.filter(({ id, optional }) => ticks[id] ?? !optional);
  const add = (): void => {
    commit(
      holidaysSaved(holidaysToAdd(existing, chosen, language, newId)),
      t('holidays.added', { count: chosen.length }),
    );
    goBack();
  };

  return (
    <PushedScreen
      title={t('holidays.public')}
      footer={
        <Button
          label={
            chosen.length > 0 ? t('holidays.addChosen', { count: chosen.length }) : t('holidays.nothingToAdd')
          }
          disabled={chosen.length === 0}
          onPress={add}
        />
      }
    >
      <PlaceFields value={place} onChange={setPlace} />
      <Footnote>{t('holidays.movingOnes', { year: LAST_LISTED_YEAR })}</Footnote>
      <RowGroup>
        {offered.map((holiday) => {
          const isAdded = !missing.includes(holiday);
          return (
            <CheckRow
              key={holiday.id}
              title={holiday.names[language]}
              caption={dotted(
                capitalised(format.date(holiday.dates[0], 'shortWithYear')),
                holiday.substitutes.length > 0 && t('holidays.withSubstitutes'),
                isAdded ? t('holidays.alreadyAdded') : holiday.optional && t('holidays.notEverywhere'),
              )}
              disabled={isAdded}
              value={isAdded || chosen.includes(holiday)}
              onChange={(ticked) => setTicks({ ...ticks, [holiday.id]: ticked })}
            />
          );
        })}
      </RowGroup>
      <Footnote>{t('holidays.credit')}</Footnote>
    </PushedScreen>
  );
}
