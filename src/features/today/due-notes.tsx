import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FirstFew } from '@/components/first-few';
import { LinkRow } from '@/components/link-row';
import { useDueMark } from '@/components/use-due-mark';
import { RowGroup, Section } from '@/design-system/card';
import { notesThatAre } from '@/models/notes/board';
import type { Note } from '@/models/notes/note-schema';
import { useData, useToday } from '@/store/hooks';

function DueNoteRow({ note }: { note: Note }): ReactNode {
  const due = useDueMark(note);
  return (
    <LinkRow
      href={{ pathname: '/board/edit', params: { id: note.id } }}
      glyph={StickyNote}
      title={note.title}
      caption={due?.label}
      captionColor={due?.meaning}
    />
  );
}

export function DueNotes(): ReactNode {
  const { t } = useTranslation();
  const { notes } = useData();
  const today = useToday();
  const due = [...notesThatAre('today', notes, today), ...notesThatAre('overdue', notes, today)];
  if (due.length === 0) return null;

  return (
    <Section title={t('today.dueNotes')} count={due.length}>
      <FirstFew items={due} limit={3}>
        {(shown) => (
          <RowGroup>
            {shown.map((note) => (
              <DueNoteRow key={note.id} note={note} />
            ))}
          </RowGroup>
        )}
      </FirstFew>
    </Section>
  );
}
