import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { ReminderPermissionBanner } from '@/components/reminders/reminder-permission-banner';
import { ShiftReminderSwitch } from '@/components/reminders/shift-reminder-switch';
import { TemplateTile, TileGrid } from '@/components/template-tiles';
import { useDraft } from '@/components/use-draft';
import { useWording } from '@/components/use-wording';
import { Button, IconButton } from '@/design-system/button';
import { Column, Inline } from '@/design-system/layout';
import { Sheet } from '@/design-system/sheet';
import { CUSTOM_LOOK, lookOfTemplate } from '@/models/day-plan';
import { capitalised } from '@/models/locale/formatters';
import { useAppSelector, usePorts } from '@/store/hooks';
import type { ShiftEditorTarget } from '@/store/screen-slice';
import { selectDefaultEmployee, selectTeamMode, selectTemplates } from '@/store/selectors';
import { HandOverSheet } from './hand-over-sheet';
import { draftOf, editDraft, newDraft, shiftOf, templateFields, type ShiftDraft } from './shift-draft';
import { ShiftFields } from './shift-fields';
import { useShiftActions } from './use-shift-actions';

export function ShiftEditor({
  target,
  onClose,
}: {
  target: ShiftEditorTarget;
  onClose: () => void;
}): ReactNode {
  const { t, format } = useWording();
  const { newId } = usePorts();
  const templates = useAppSelector(selectTemplates);
  const teamMode = useAppSelector(selectTeamMode);
  const defaultEmployee = useAppSelector(selectDefaultEmployee);
  const actions = useShiftActions(onClose);
  const [isHandingOver, setHandingOver] = useState(false);
  const { draft, change, hasChanges } = useDraft(() =>
    'shift' in target
      ? draftOf(target.shift)
      : newDraft(
          newId(),
          { date: target.date, employeeId: target.employeeId ?? defaultEmployee.id },
          templates,
        ),
  );
  const edit = (changed: Partial<ShiftDraft>): void => change(editDraft(draft, changed));
  const original = 'shift' in target ? target.shift : undefined;
  const shift = shiftOf(draft);

  const footer = (
    <Inline>
      {original && (
        <>
          <IconButton
            glyph={Trash}
            kind="danger"
            label={t('common.delete')}
            onPress={() => actions.finish({ add: [], remove: [original] }, t('shift.deleted'))}
          />
          <IconButton
            glyph={CopyPlus}
            label={t('shift.duplicate')}
            disabled={!shift}
            onPress={() => shift && actions.duplicate(shift, original)}
          />
        </>
      )}
      <Column grow>
        <Button
          label={t('shift.save')}
          testID="shift-save"
          disabled={!shift}
          onPress={() => shift && actions.save(shift, original)}
        />
      </Column>
    </Inline>
  );

  return (
    <Sheet
      title={capitalised(format.date(draft.date, 'weekdayDayMonth'))}
      hasChanges={hasChanges}
      onClose={onClose}
      footer={footer}
    >
      {templates.length > 0 && (
        <TileGrid role="radiogroup" label={t('shift.template')}>
          {[...templates, undefined].map((template) => (
            <TemplateTile
              key={template?.id ?? ''}
              look={template ? lookOfTemplate(template) : { ...CUSTOM_LOOK, name: t('shift.custom') }}
              selected={template?.id === draft.templateId}
              onPress={() => edit(templateFields(template, draft))}
            />
          ))}
        </TileGrid>
      )}
      <ShiftFields draft={draft} shift={shift} original={original} onChange={edit} />
      <ShiftReminderSwitch shift={draft} onChange={(remind) => edit({ remind })} />
      {!draft.isRest && <ReminderPermissionBanner />}
      {teamMode && original && !original.isRest && !hasChanges && (
        <Button
          glyph={ArrowLeftRight}
          label={t('shift.swapOrHandOver')}
          kind="muted"
          compact
          onPress={() => setHandingOver(true)}
        />
      )}
      {isHandingOver && original && (
        <HandOverSheet shift={original} onDone={actions.finish} onClose={() => setHandingOver(false)} />
      )}
    </Sheet>
  );
}
