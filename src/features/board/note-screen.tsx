import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AddressedRecord } from '@/components/addressed-record';
import { DateField } from '@/components/fields/date-time-fields';
import { SaveBar } from '@/components/save-bar';
import { PushedScreen } from '@/components/screen';
import { useCommit } from '@/components/use-commit';
import { useDraft } from '@/components/use-draft';
import { useLeaveGuard } from '@/components/use-leave-guard';
import { RowGroup } from '@/design-system/card';
import { SwitchRow } from '@/design-system/row';
import { SelectField } from '@/design-system/select-field';
import { TextField } from '@/design-system/text-field';
import { showToast } from '@/design-system/toast';
import { dotted } from '@/models/locale/formatters';
import { NOTE_PRIORITIES, NOTE_TITLE_LENGTH } from '@/models/notes/note';
import { blankNote, draftOfNote, noteOfDraft } from '@/models/notes/note-draft';
import type { Note } from '@/models/notes/note-schema';
import { noteDeleted, noteSaved } from '@/store/data-events';
import { useData, usePorts, useToday } from '@/store/hooks';
import { ChecklistField } from './checklist-field';
import { TagsField } from './tags-field';

function NoteEditor({ original }: { original: Note | undefined }): ReactNode {
  const { t } = useTranslation();
  const { newId, now } = usePorts();
  const commit = useCommit();
  const today = useToday();
  const { draft, change, hasChanges } = useDraft(() =>
    draftOfNote(original ?? blankNote(newId(), now()), today),
  );
  const [wasRefused, setRefused] = useState(false);
  const leave = useLeaveGuard(hasChanges);
  const note = noteOfDraft(draft);
  const titleRule = t('common.lengthBetween', { max: NOTE_TITLE_LENGTH });

  const save = (): void => {
    if (note) {
      commit(noteSaved(note), t('board.saved'));
      leave();
    } else {
      setRefused(true);
      // The title and its error may have scrolled out of sight.
      showToast(dotted(t('board.title'), titleRule));
    }
  };
  const remove = (): void => {
    commit(noteDeleted(draft.id), t('board.deleted'));
    leave();
  };

  return (
    <PushedScreen
      title={t(original ? 'board.edit' : 'board.new')}
      footer={<SaveBar onSave={save} onDelete={original && remove} />}
    >
      <TextField
        label={t('board.title')}
        autoFocus={!original}
        value={draft.title}
        onChange={(title) => change({ title })}
        error={!note && (wasRefused || draft.title.trim()) ? titleRule : undefined}
      />
      <TextField
        multiline
        label={t('board.body')}
        placeholder={t('common.optional')}
        value={draft.body}
        onChange={(body) => change({ body })}
      />
      <SelectField
        label={t('board.priority.label')}
        options={NOTE_PRIORITIES.map((value) => ({ value, label: t(`board.priority.${value}`) }))}
        value={draft.priority}
        onChange={(priority) => change({ priority })}
      />
      <RowGroup>
        <SwitchRow
          compact
          title={t('board.dueDate')}
          value={draft.isDue}
          onChange={(isDue) => change({ isDue })}
        />
      </RowGroup>
      {draft.isDue && (
        <DateField
          label={t('common.date')}
          value={draft.dueDate}
          onChange={(dueDate) => change({ dueDate })}
        />
      )}
      <TagsField draft={draft} onChange={change} />
      <ChecklistField items={draft.checklist} onChange={(checklist) => change({ checklist })} />
    </PushedScreen>
  );
}

export default function NoteScreen(): ReactNode {
  const { notes } = useData();
  return (
    <AddressedRecord records={notes}>{(original) => <NoteEditor original={original} />}</AddressedRecord>
  );
}
