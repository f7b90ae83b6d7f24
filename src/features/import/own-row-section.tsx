import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/design-system/button';
import { Card, Section } from '@/design-system/card';
import { SelectField } from '@/design-system/select-field';
import { NOT_IMPORTED, type PersonMatch, type PersonTargets } from '@/models/importing/match-people';
import { useAppSelector } from '@/store/hooks';
import { selectSelf } from '@/store/selectors';

type Props = { people: PersonMatch[]; onSelect: (targets: PersonTargets) => void; onImportTeam: () => void };

// The other option values are indexes into `people`.
const NO_SELECTION = -1;
const ALL_ROWS = -2;

const isImported = ({ target }: PersonMatch): boolean => target !== NOT_IMPORTED;

export function OwnRowSection({ people, onSelect, onImportTeam }: Props): ReactNode {
  const { t } = useTranslation();
  const self = useAppSelector(selectSelf);
  if (people.length < 2) return null;

  const value = people.every(isImported) ? ALL_ROWS : people.findIndex(isImported);
  const nameOptions = people
    .map(({ name }, index) => ({ value: index, label: name }))
    .sort((first, second) => first.label.localeCompare(second.label));
  const options = [
    ...(value === NO_SELECTION ? [{ value, label: t('importing.choose') }] : []),
    ...nameOptions,
    { value: ALL_ROWS, label: t('importing.people.allMine') },
  ];

  function selectRow(selected: number): void {
    const isOwnRow = (index: number): boolean => selected === ALL_ROWS || selected === index;
    onSelect(new Map(people.map(({ name }, index) => [name, isOwnRow(index) ? self.id : NOT_IMPORTED])));
  }

  return (
    <Section title={t('importing.people.whichIsYou')}>
      <Card>
        <SelectField
          label={t('importing.people.yourName')}
          hint={t('importing.people.remembered')}
          options={options}
          value={value}
          onChange={selectRow}
        />
        {value === NO_SELECTION && (
          <Button label={t('importing.people.importTeam')} kind="muted" compact onPress={onImportTeam} />
        )}
      </Card>
    </Section>
  );
}
