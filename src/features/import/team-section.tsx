import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { offerPro } from '@/components/pro/pro-gate';
import { Banner } from '@/design-system/banner';
import { Card, Section } from '@/design-system/card';
import { SelectField } from '@/design-system/select-field';
import { NEW_EMPLOYEE, NOT_IMPORTED, type PersonMatch } from '@/models/importing/match-people';
import { dotted } from '@/models/locale/formatters';
import { FREE_EMPLOYEE_LIMIT } from '@/models/pro/entitlements';
import { useAppSelector } from '@/store/hooks';
import { selectEmployees } from '@/store/selectors';
import { PagedList } from './paged-list';

type Props = { people: PersonMatch[]; onSelect: (name: string, target: string) => void };

export function TeamSection({ people, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const employees = useAppSelector(selectEmployees);
  if (people.length === 0) return null;

  const employeeOptions = employees.map(({ id, name, archived }) => ({
    value: id,
    label: dotted(name, archived && t('employees.archived')),
  }));
  const addOption = { value: NEW_EMPLOYEE, label: t('importing.people.add') };
  const skipOption = { value: NOT_IMPORTED, label: t('importing.people.skip') };
  const overLimitCount = people.filter(({ exceedsFreeLimit }) => exceedsFreeLimit).length;
  return (
    <Section title={t('importing.people.whoseCalendar')}>
      <Card>
        {overLimitCount > 0 && (
          <Banner
            meaning="warning"
            message={t('importing.people.overLimit', { count: overLimitCount })}
            caption={t('pro.reason.moreEmployees', { limit: FREE_EMPLOYEE_LIMIT })}
            actions={[{ label: t('pro.buy'), onPress: () => offerPro('moreEmployees') }]}
          />
        )}
        <PagedList items={people} initialCount={8}>
          {({ name, target }) => (
            <SelectField
              key={name}
              label={name || t('common.employee')}
              options={name ? [...employeeOptions, addOption, skipOption] : [...employeeOptions, skipOption]}
              value={target}
              onChange={(selected) => onSelect(name, selected)}
            />
          )}
        </PagedList>
      </Card>
    </Section>
  );
}
