import { router } from 'expo-router';
import Globe from 'lucide-react-native/icons/globe';
import Plus from 'lucide-react-native/icons/plus';
import Star from 'lucide-react-native/icons/star';
import { useState, type ReactNode } from 'react';
import { addressedYear, YearPager } from '@/components/period/year-pager';
import { RecordList } from '@/components/record-list';
import { PushedScreen } from '@/components/screen';
import { useAddressState } from '@/components/use-address-state';
import { useWording } from '@/components/use-wording';
import { Button, type Action } from '@/design-system/button';
import { Card } from '@/design-system/card';
import { EmptyState } from '@/design-system/empty-state';
import { Row } from '@/design-system/row';
import { yearRange } from '@/models/dates/date-range';
import { yearOf } from '@/models/dates/iso-date';
import { holidaysOfYear } from '@/models/holidays/holiday-list';
import type { Holiday } from '@/models/holidays/holiday-schema';
import { capitalised, dotted } from '@/models/locale/formatters';
import { useData, usePorts, useToday } from '@/store/hooks';
import { DateTile } from './date-tile';
import { HolidaySheet } from './holiday-sheet';

export default function HolidaysScreen(): ReactNode {
  const { t, format } = useWording();
  const { newId } = usePorts();
  const today = useToday();
  const [address, setAddress] = useAddressState<'year'>();
  const [edited, setEdited] = useState<Holiday>();
  const year = addressedYear(address.year, today);
  const holidays = holidaysOfYear(useData().holidays, year);

  const addOwn = (): void =>
    setEdited({
      id: newId(),
      name: '',
      date: year === yearOf(today) ? today : yearRange(year).from,
      recurring: false,
    });
  const addPublic: Action = {
    glyph: Globe,
    label: t('holidays.addPublic'),
    onPress: () =>
      router.push({ pathname: '/holidays/public', params: { year: Math.min(year, yearOf(today)) } }),
  };

  return (
    <PushedScreen
      fixed
      title={t('screens.holidays')}
      footer={
        <Button
          glyph={Plus}
          label={t('holidays.add')}
          kind={holidays.length > 0 ? 'primary' : 'secondary'}
          onPress={addOwn}
        />
      }
    >
      <RecordList
        items={holidays}
        header={
          <>
            <Card bare>
              <YearPager year={year} onChange={setAddress} />
            </Card>
            {holidays.length > 0 && <Button {...addPublic} kind="secondary" compact />}
          </>
        }
        empty={<EmptyState glyph={Star} message={t('holidays.empty')} actions={[addPublic]} />}
        renderItem={({ date, holiday }) => (
          <Row
            leading={<DateTile date={date} />}
            title={holiday.name}
            caption={dotted(
              capitalised(format.date(date, 'weekday')),
              holiday.recurring && t('holidays.everyYear'),
            )}
            onPress={() => setEdited(holiday)}
          />
        )}
      />
      {edited && (
        <HolidaySheet
          holiday={edited}
          onClose={() => setEdited(undefined)}
          onMove={(date) => setAddress({ year: String(yearOf(date)) })}
        />
      )}
    </PushedScreen>
  );
}
