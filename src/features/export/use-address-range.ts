import { useAddressState } from '@/components/use-address-state';
import type { DateRange } from '@/models/dates/date-range';
import type { PeriodUnit } from '@/models/dates/period';
import { useAppSelector, useToday } from '@/store/hooks';
import { selectSettings } from '@/store/selectors';
import { addressedRange } from './export-range';

export function useAddressRange(usualUnit: PeriodUnit): [DateRange, (range: DateRange) => void] {
  const [address, changeAddress] = useAddressState<keyof DateRange>();
  const today = useToday();
  const { weekStart } = useAppSelector(selectSettings);
  return [addressedRange({ from: address.from, to: address.to }, usualUnit, today, weekStart), changeAddress];
}
