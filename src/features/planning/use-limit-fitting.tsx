import { useState, type ReactNode } from 'react';
import { useWording } from '@/components/use-wording';
import { describeLimitChanges } from '@/components/working-time/describe-breach';
import { RowGroup } from '@/design-system/card';
import { SwitchRow } from '@/design-system/row';
import { applyChanges, type ChangeSet } from '@/models/changes/change-set';
import { rangeAround } from '@/models/dates/date-range';
import { addDays, earlier } from '@/models/dates/iso-date';
import type { PlannerData } from '@/models/planner-data';
import { limitsFitting } from '@/models/working-time/fit-limits';
import type { WorkLimits } from '@/models/working-time/work-limits-schema';
import { useData } from '@/store/hooks';

/** Judges the cycle alone, so that a clash with some other shift loosens no rule. */
function limitsFor(data: PlannerData, changes: ChangeSet, cycleLength: number): WorkLimits | undefined {
  const planned = rangeAround(changes.add.map(({ date }) => date));
  if (!planned) return undefined;
  // After seven turns a cycle has met the week in every way that it can.
  const range = { from: planned.from, to: earlier(planned.to, addDays(planned.from, 7 * cycleLength + 7)) };
  const employeeIds = [...new Set(changes.add.map(({ employeeId }) => employeeId))];
  return limitsFitting(applyChanges({ ...data, shifts: {} }, changes), employeeIds, range);
}

/** Offers to loosen the working-time rules just enough that the user's ordinary rota gives no warning. */
export function useLimitFitting(
  changes: ChangeSet,
  cycleLength: number,
): { settings: ChangeSet['settings']; offer: ReactNode } {
  const wording = useWording();
  const data = useData();
  const [accepts, setAccepts] = useState(true);
  const workLimits = limitsFor(data, changes, cycleLength);
  return {
    settings: workLimits && accepts ? { workLimits } : undefined,
    offer: workLimits && (
      <RowGroup>
        <SwitchRow
          title={wording.t('patterns.fitLimits')}
          caption={describeLimitChanges(wording, data.settings.workLimits, workLimits)}
          value={accepts}
          onChange={setAccepts}
        />
      </RowGroup>
    ),
  };
}
