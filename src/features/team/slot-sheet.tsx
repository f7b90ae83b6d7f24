import Eraser from 'lucide-react-native/icons/eraser';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { confirmIfOverlapping } from '@/components/overlap-warning';
import { ShiftIcon } from '@/components/shift-icon';
import { TemplateTile, TileGrid } from '@/components/template-tiles';
import { useCommit } from '@/components/use-commit';
import { useWording } from '@/components/use-wording';
import { describeBreach } from '@/components/working-time/describe-breach';
import { Banner } from '@/design-system/banner';
import { Button } from '@/design-system/button';
import { SideBySide } from '@/design-system/layout';
import { Row } from '@/design-system/row';
import { Sheet } from '@/design-system/sheet';
import { changesShifts } from '@/models/changes/change-summary';
import { ERASER, paintSlots, type Brush } from '@/models/changes/paint';
import { dayRange } from '@/models/dates/date-range';
import { lookOfTemplate, plannedShiftsOn, plannedTimeOffOn } from '@/models/day-plan';
import { findById } from '@/models/lists';
import { dotted } from '@/models/locale/formatters';
import { shiftName, shiftSummary, timeOffName } from '@/models/locale/wording';
import type { Slot } from '@/models/shifts/shift';
import { leaveInSlot } from '@/models/time-off/absence';
import { breachesIn } from '@/models/working-time/breaches';
import { changesApplied } from '@/store/data-events';
import { useAppDispatch, useData, usePorts } from '@/store/hooks';
import { shiftEditorOpened, type ShiftEditorTarget } from '@/store/screen-slice';

/** One tap on a template sets the cell. */
export function SlotSheet({ slot, onClose }: { slot: Slot; onClose: () => void }): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const { newId } = usePorts();
  const dispatch = useAppDispatch();
  const commit = useCommit();
  const data = useData();
  const { employeeId, date } = slot;
  const planned = plannedShiftsOn(data, date, employeeId);

  async function set(brush: Brush): Promise<void> {
    const changes = paintSlots(data.shifts, [slot], brush, newId);
    if (!(await confirmIfOverlapping(wording, data, changes))) return;
    onClose();
    if (changesShifts(changes))
      commit(changesApplied(changes), t(brush === ERASER ? 'shift.deleted' : 'shift.saved'));
  }

  function openEditor(target: ShiftEditorTarget): void {
    onClose();
    dispatch(shiftEditorOpened(target));
  }

  return (
    <Sheet
      title={dotted(findById(data.employees, employeeId)?.name, format.date(date, 'short'))}
      onClose={onClose}
    >
      {plannedTimeOffOn(data, date, employeeId).map((request) => (
        <Banner
          key={request.id}
          meaning="warning"
          message={dotted(timeOffName(wording, request), t(`common.timeOffStatus.${request.status}`))}
          caption={request === leaveInSlot(data.timeOff, slot) ? t('shift.onLeave') : undefined}
        />
      ))}
      {breachesIn(data, employeeId, dayRange(date)).map((breach, index) => (
        <Banner key={index} meaning="warning" message={describeBreach(wording, data, breach)} />
      ))}
      {planned.map(({ shift, look }) => (
        <Row
          key={shift.id}
          compact
          leading={<ShiftIcon look={look} />}
          title={t('team.editShift', { name: shiftName(wording, look) })}
          caption={dotted(shiftSummary(wording, shift), shift.note)}
          onPress={() => openEditor({ shift })}
        />
      ))}
      <TileGrid role="group" label={t('screens.templates')}>
        {data.templates.map((template) => (
          <TemplateTile key={template.id} look={lookOfTemplate(template)} onPress={() => set(template)} />
        ))}
      </TileGrid>
      <SideBySide>
        <Button
          glyph={Plus}
          label={t(planned.length > 0 ? 'team.secondShift' : 'team.otherTimes')}
          kind="muted"
          compact
          onPress={() => openEditor(slot)}
        />
        {planned.length > 0 && (
          <Button
            glyph={Eraser}
            label={t('team.clearDay')}
            kind="muted"
            compact
            onPress={() => set(ERASER)}
          />
        )}
      </SideBySide>
    </Sheet>
  );
}
