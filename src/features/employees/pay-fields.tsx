import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NumberField } from '@/components/fields/number-field';
import { TimeField } from '@/components/fields/date-time-fields';
import { Card, Footnote, Section } from '@/design-system/card';
import { SideBySide } from '@/design-system/layout';
import { CheckRow } from '@/design-system/row';
import { SelectField } from '@/design-system/select-field';
import { currenciesWith } from '@/models/pay/currencies';
import { PREMIUMS } from '@/models/pay/pay-terms';
import { hasNightWindow, PREMIUM_RULE, type TypedPay } from '@/models/pay/typed-pay';
import { useAppSelector } from '@/store/hooks';
import { selectActiveEmployees } from '@/store/selectors';
import type { EmployeeDraft } from './employee-draft';
import { RateFields } from './rate-fields';

type Props = {
  employeeId: string;
  draft: EmployeeDraft;
  wasRefused: boolean;
  onChange: (changed: Partial<EmployeeDraft>) => void;
};

export function PayFields({
  employeeId,
  draft: { pay, currency, sharesPremiums },
  wasRefused,
  onChange,
}: Props): ReactNode {
  const { t } = useTranslation();
  const deviceCurrency = useAppSelector((state) => state.device.locale.currency);
  const hasColleagues = useAppSelector(selectActiveEmployees).some(({ id }) => id !== employeeId);
  const edit = (changed: Partial<TypedPay>): void => onChange({ pay: { ...pay, ...changed } });
  const isPaid = pay.rates.length > 0;

  return (
    <>
      <Section title={t('pay.title')}>
        <Card>
          {!isPaid && <Footnote>{t('pay.invitation')}</Footnote>}
          <RateFields
            employeeId={employeeId}
            currency={currency}
            rates={pay.rates}
            wasRefused={wasRefused}
            onChange={(rates) => edit({ rates })}
          />
          {isPaid && (
            <SelectField
              label={t('pay.currency')}
              hint={hasColleagues ? t('pay.currencyShared') : undefined}
              options={currenciesWith(currency, deviceCurrency ?? currency).map((code) => ({
                value: code,
                label: code,
              }))}
              value={currency}
              onChange={(code) => onChange({ currency: code })}
            />
          )}
        </Card>
      </Section>
      {isPaid && (
        <Section title={t('pay.premiums')}>
          <Card>
            <SideBySide>
              {PREMIUMS.map((premium) => (
                <NumberField
                  key={premium}
                  label={t(`pay.category.${premium}`)}
                  unit="%"
                  placeholder="0"
                  rule={PREMIUM_RULE}
                  value={pay[`${premium}Pct`]}
                  onChange={(text) => edit({ [`${premium}Pct`]: text })}
                />
              ))}
            </SideBySide>
            <SideBySide>
              <TimeField
                label={t('pay.nightFrom')}
                value={pay.nightFrom}
                onChange={(nightFrom) => edit({ nightFrom })}
              />
              <TimeField
                label={t('pay.nightTo')}
                value={pay.nightTo}
                error={hasNightWindow(pay) ? undefined : t('pay.noNightWindow')}
                onChange={(nightTo) => edit({ nightTo })}
              />
            </SideBySide>
            {hasColleagues && (
              <CheckRow
                title={t('pay.share')}
                caption={t('pay.shareCaption')}
                value={sharesPremiums}
                onChange={(shares) => onChange({ sharesPremiums: shares })}
              />
            )}
          </Card>
          <Footnote>{t('pay.stacking')}</Footnote>
        </Section>
      )}
    </>
  );
}
