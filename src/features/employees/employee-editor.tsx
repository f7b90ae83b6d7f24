import { useState, type ReactNode } from 'react';
import { ColorField } from '@/components/fields/swatch-fields';
import { useProGate } from '@/components/pro/pro-gate';
import { PushedScreen } from '@/components/screen';
import { useCommit } from '@/components/use-commit';
import { useDraft } from '@/components/use-draft';
import { useLeaveGuard } from '@/components/use-leave-guard';
import { useWording } from '@/components/use-wording';
import { Button } from '@/design-system/button';
import { Card, Footnote, Section } from '@/design-system/card';
import { SideBySide } from '@/design-system/layout';
import { TextField } from '@/design-system/text-field';
import { showToast } from '@/design-system/toast';
import type { Employee } from '@/models/employees/employee-schema';
import { EMPLOYEE_NAME_LENGTH, nameFault } from '@/models/employees/typed-contract';
import { findById } from '@/models/lists';
import { changesApplied } from '@/store/data-events';
import { useAppSelector } from '@/store/hooks';
import { selectEmployees, selectTeamMode } from '@/store/selectors';
import { ContractFields } from './contract-fields';
import { changesOf, draftOf } from './employee-draft';
import { PayFields } from './pay-fields';

type Props = {
  title: string;
  employee: Employee;
  /** Given when the person is new. It asks for an empty form. */
  onAddAnother?: () => void;
  /** Someone has just been added, so an untouched form means that there is nobody else. */
  followsAnother?: boolean;
};

export function EmployeeEditor({ title, employee, onAddAnother, followsAnother }: Props): ReactNode {
  const { t, format } = useWording();
  const commit = useCommit();
  const gate = useProGate();
  const everyone = useAppSelector(selectEmployees);
  const teamMode = useAppSelector(selectTeamMode);
  const { draft, change, hasChanges } = useDraft(() => draftOf(employee, format));
  const leave = useLeaveGuard(hasChanges);
  const [wasRefused, setRefused] = useState(false);
  const isNew = onAddAnother !== undefined;

  function save(then: () => void): void {
    const changes = changesOf(draft, employee, everyone);
    if (!changes) {
      setRefused(true);
      showToast(t('contract.refused'));
      return;
    }
    const finish = (): void => {
      commit(
        changesApplied(changes),
        isNew ? t('people.added', { name: draft.name.trim() }) : t('contract.saved'),
      );
      then();
    };
    if (findById(everyone, employee.id)) finish();
    else gate('moreEmployees', finish);
  }

  const fault = wasRefused || draft.name !== '' ? nameFault(draft.name, employee, everyone) : undefined;
  const nameErrors = {
    length: t('common.lengthBetween', { max: EMPLOYEE_NAME_LENGTH }),
    taken: t('people.nameTaken'),
  };
  const footer = (
    <SideBySide>
      {isNew && <Button label={t('people.addAnother')} kind="secondary" onPress={() => save(onAddAnother)} />}
      {followsAnother && !hasChanges ? (
        <Button label={t('common.done')} onPress={() => leave()} />
      ) : (
        <Button label={t('common.save')} onPress={() => save(leave)} />
      )}
    </SideBySide>
  );

  return (
    <PushedScreen title={title} footer={footer}>
      <Card>
        <TextField
          label={t('common.name')}
          hint={t(isNew ? 'people.nameIsEnough' : 'people.nameInExports')}
          error={fault && nameErrors[fault]}
          autoFocus={isNew}
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint={isNew ? 'next' : 'done'}
          submitBehavior={isNew ? 'submit' : 'blurAndSubmit'}
          onSubmitEditing={() => isNew && save(onAddAnother)}
          value={draft.name}
          onChange={(name) => change({ name })}
        />
        {teamMode && <ColorField value={draft.colorHex} onChange={(colorHex) => change({ colorHex })} />}
      </Card>
      <Section title={t('contract.hoursAndLeave')}>
        <ContractFields value={draft.contract} onChange={(contract) => change({ contract })} />
        {!isNew && <Footnote>{t('contract.appliesToPast')}</Footnote>}
      </Section>
      <PayFields employeeId={employee.id} draft={draft} wasRefused={wasRefused} onChange={change} />
    </PushedScreen>
  );
}
