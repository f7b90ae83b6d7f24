import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmployeeSetField } from '@/components/employees/employee-fields';
import { Button } from '@/design-system/button';
import { RowGroup } from '@/design-system/card';
import { Row } from '@/design-system/row';
import { Sheet } from '@/design-system/sheet';
import type { Employee } from '@/models/employees/employee-schema';

const MOST_NAMED = 3;

type Props = {
  offered: readonly Employee[];
  chosen: readonly Employee[];
  /** Reports nothing for everyone, so that another period takes in whoever worked then. */
  onChange: (employeeIds: string[] | undefined) => void;
};

/** In a sheet, because a large team's names would push the formats off the screen. */
export function EmployeesChoice({ offered, chosen, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const close = (): void => setOpen(false);

  function caption(): string {
    if (chosen.length === 0) return t('exporting.nobody');
    if (chosen.length === offered.length) return t('common.everyone');
    if (chosen.length > MOST_NAMED) return t('common.people', { count: chosen.length });
    return chosen.map(({ name }) => name).join(', ');
  }

  return (
    <>
      <RowGroup>
        <Row
          glyph={Users}
          title={t('common.employees')}
          caption={caption()}
          captionColor={chosen.length === 0 ? 'danger' : undefined}
          testID="export-employees"
          onPress={() => setOpen(true)}
        />
      </RowGroup>
      {isOpen && (
        <Sheet
          title={t('exporting.whose')}
          onClose={close}
          footer={<Button label={t('common.done')} onPress={close} />}
        >
          <EmployeeSetField
            employees={offered}
            value={chosen.map(({ id }) => id)}
            onChange={(ids) => onChange(ids.length === offered.length ? undefined : ids)}
          />
        </Sheet>
      )}
    </>
  );
}
