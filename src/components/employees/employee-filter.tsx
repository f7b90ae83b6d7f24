import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/design-system/icon';
import { RadioRow } from '@/design-system/row';
import { Sheet } from '@/design-system/sheet';
import { Tappable } from '@/design-system/tappable';
import { Text } from '@/design-system/text';
import { themedStyles } from '@/design-system/theme';
import { radius, size, space } from '@/design-system/tokens';
import { findById } from '@/models/lists';
import { useAppSelector } from '@/store/hooks';
import { selectActiveEmployees, selectEmployees, selectTeamMode } from '@/store/selectors';
import { Avatar } from './avatar';

type Props = {
  /** Absent means everyone. */
  value: string | undefined;
  onChange: (employeeId: string | undefined) => void;
  /** Shows an avatar in place of the name. */
  compact?: boolean;
  /** Offers only people who can be planned, and not "Everyone". */
  onePerson?: boolean;
};

/** Draws nothing without team mode. */
export function EmployeeFilter({ value, onChange, compact, onePerson }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const employees = useAppSelector(onePerson ? selectActiveEmployees : selectEmployees);
  const [isOpen, setOpen] = useState(false);
  if (!useAppSelector(selectTeamMode)) return null;

  const chosen = findById(employees, value);
  const name = chosen?.name ?? t('common.everyone');
  const choose = (employeeId?: string): void => {
    setOpen(false);
    onChange(employeeId);
  };

  return (
    <>
      <Tappable
        aria-label={t('employees.showing', { name })}
        onPress={() => setOpen(true)}
        style={[styles.button, !compact && styles.named]}
      >
        {compact && (chosen ? <Avatar employee={chosen} small /> : <Icon glyph={Users} />)}
        {!compact && (
          <>
            <Text variant="label" numberOfLines={1} style={styles.name}>
              {name}
            </Text>
            <Icon glyph={ChevronDown} size={18} />
          </>
        )}
      </Tappable>
      {isOpen && (
        <Sheet title={t('employees.whose')} onClose={() => setOpen(false)}>
          <View role="radiogroup" aria-label={t('employees.whose')}>
            {!onePerson && (
              <RadioRow
                glyph={Users}
                title={t('common.everyone')}
                selected={!chosen}
                onPress={() => choose()}
              />
            )}
            {employees.map((employee) => (
              <RadioRow
                key={employee.id}
                leading={<Avatar employee={employee} />}
                title={employee.name}
                caption={employee.archived ? t('employees.archived') : undefined}
                selected={employee === chosen}
                onPress={() => choose(employee.id)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    minWidth: size.target,
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.muted,
  },
  named: { maxWidth: 200, gap: space.sm, paddingHorizontal: 14 },
  name: { flexShrink: 1 },
}));
