import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { NumberField } from '@/components/fields/number-field';
import { DateField } from '@/components/fields/date-time-fields';
import { useWording } from '@/components/use-wording';
import { Button, IconButton } from '@/design-system/button';
import { Column, Inline, SideBySide } from '@/design-system/layout';
import { space } from '@/design-system/tokens';
import { firstShiftDate } from '@/models/figures/planned-span';
import { RATE_RULE, repeatsStart, suggestedStart, type TypedRate } from '@/models/pay/typed-pay';
import { useData, useToday } from '@/store/hooks';

type Props = {
  employeeId: string;
  currency: string;
  rates: TypedRate[];
  /** An empty rate is marked only once saving has been tried. */
  wasRefused: boolean;
  onChange: (rates: TypedRate[]) => void;
};

export function RateFields({ employeeId, currency, rates, wasRefused, onChange }: Props): ReactNode {
  const { t, format } = useWording();
  const { shifts } = useData();
  const today = useToday();
  const edit = (rate: TypedRate, changed: Partial<TypedRate>): void =>
    onChange(rates.map((other) => (other === rate ? { ...rate, ...changed } : other)));
  const add = (): void =>
    onChange([
      ...rates,
      { from: suggestedStart(rates, today, firstShiftDate(shifts, employeeId)), perHour: '' },
    ]);

  return (
    <>
      {rates.map((rate, index) => (
        <Inline key={index} gap="xxs" style={styles.rate}>
          <Column grow>
            <SideBySide>
              <NumberField
                label={t('pay.rate')}
                unit={currency}
                rule={RATE_RULE}
                autoFocus={rate.perHour === ''}
                isQuiet={rate.perHour === '' && !wasRefused}
                value={rate.perHour}
                onChange={(perHour) => edit(rate, { perHour })}
              />
              <DateField
                label={t('pay.rateFrom')}
                value={rate.from}
                error={repeatsStart(rates, rate) ? t('pay.repeatedStart') : undefined}
                onChange={(from) => edit(rate, { from })}
              />
            </SideBySide>
          </Column>
          <View style={styles.remove}>
            <IconButton
              glyph={Trash}
              kind="plain"
              label={t('pay.removeRate', { date: format.date(rate.from, 'withYear') })}
              onPress={() => onChange(rates.filter((other) => other !== rate))}
            />
          </View>
        </Inline>
      ))}
      <Button
        glyph={Plus}
        kind="muted"
        compact
        label={t(rates.length > 0 ? 'pay.addRaise' : 'pay.addRate')}
        onPress={add}
      />
    </>
  );
}

const styles = StyleSheet.create({
  rate: { alignItems: 'flex-start' },
  remove: { marginTop: space.xs, marginRight: -space.sm },
});
