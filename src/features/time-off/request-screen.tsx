import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AddressedRecord } from '@/components/addressed-record';
import { SaveBar } from '@/components/save-bar';
import { PushedScreen } from '@/components/screen';
import { useCommit } from '@/components/use-commit';
import { useDraft } from '@/components/use-draft';
import { useLeaveGuard } from '@/components/use-leave-guard';
import { isIsoDate } from '@/models/dates/iso-date';
import { findById } from '@/models/lists';
import { draftOfRequest, newRequestDraft, requestOfDraft } from '@/models/time-off/request-draft';
import type { TimeOff } from '@/models/time-off/time-off-schema';
import { timeOffDeleted, timeOffSaved } from '@/store/data-events';
import { useAppSelector, useData, usePorts, useToday } from '@/store/hooks';
import { selectDefaultEmployee, selectTeamMode, selectVisibleEmployees } from '@/store/selectors';
import { RequestFields } from './request-fields';
import { RequestPreview } from './request-preview';

function RequestEditor({ original }: { original: TimeOff | undefined }): ReactNode {
  const { t } = useTranslation();
  const { newId } = usePorts();
  const commit = useCommit();
  const today = useToday();
  const teamMode = useAppSelector(selectTeamMode);
  const employees = useAppSelector(selectVisibleEmployees);
  const defaultEmployee = useAppSelector(selectDefaultEmployee);
  const address = useLocalSearchParams<{ date?: string; employee?: string }>();
  const { draft, change, hasChanges } = useDraft(() =>
    original
      ? draftOfRequest(original)
      : newRequestDraft(newId(), {
          employeeId: (findById(employees, address.employee) ?? defaultEmployee).id,
          date: isIsoDate(address.date) ? address.date : today,
        }),
  );
  const leave = useLeaveGuard(hasChanges);
  const employee = findById(employees, draft.employeeId) ?? defaultEmployee;
  const request = requestOfDraft(draft, teamMode);

  const save = (): void => {
    if (!request.ok) return;
    commit(
      timeOffSaved(request.value),
      t(request.value.status === 'pending' ? 'timeOff.savedPending' : 'timeOff.saved'),
    );
    leave();
  };
  const remove = (): void => {
    commit(timeOffDeleted(draft.id), t('timeOff.deleted'));
    leave();
  };

  return (
    <PushedScreen
      title={t(original ? 'timeOff.edit' : 'timeOff.new')}
      footer={<SaveBar disabled={!request.ok} onSave={save} onDelete={original && remove} />}
    >
      <RequestFields
        draft={draft}
        employee={employee}
        fault={request.ok ? undefined : request.error}
        onChange={change}
      />
      {request.ok && <RequestPreview request={request.value} employee={employee} />}
    </PushedScreen>
  );
}

export default function RequestScreen(): ReactNode {
  const employees = useAppSelector(selectVisibleEmployees);
  const requests = useData().timeOff.filter(({ employeeId }) => findById(employees, employeeId));
  return (
    <AddressedRecord records={requests}>
      {(original) => <RequestEditor original={original} />}
    </AddressedRecord>
  );
}
