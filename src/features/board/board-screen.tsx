import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipFilter } from '@/components/chip-filter';
import { RecordList } from '@/components/record-list';
import { PushedScreen } from '@/components/screen';
import { Button, type Action } from '@/design-system/button';
import { EmptyState } from '@/design-system/empty-state';
import { TextField } from '@/design-system/text-field';
import { findNotes } from '@/models/notes/board';
import { tagsInUse } from '@/models/notes/tags';
import { useData } from '@/store/hooks';
import { NoteCard } from './note-card';

const NO_FILTER = { search: '', tag: '' };

export default function BoardScreen(): ReactNode {
  const { t } = useTranslation();
  const { notes } = useData();
  const [filter, setFilter] = useState(NO_FILTER);
  const tags = tagsInUse(notes);
  // The chosen tag may have gone with its last note.
  const tag = tags.find((known) => known === filter.tag);
  const add: Action = { glyph: Plus, label: t('board.add'), onPress: () => router.push('/board/edit') };

  if (notes.length === 0) {
    return (
      <PushedScreen title={t('screens.board')}>
        <EmptyState glyph={StickyNote} message={t('board.empty')} actions={[add]} />
      </PushedScreen>
    );
  }

  const header = (
    <>
      <TextField
        label={t('board.search')}
        placeholder={t('board.searchIn')}
        inputMode="search"
        autoCorrect={false}
        value={filter.search}
        onChange={(search) => setFilter({ ...filter, search })}
      />
      {tags.length > 0 && (
        <ChipFilter
          label={t('board.tags')}
          options={['', ...tags].map((value) => ({ value, label: value || t('board.all') }))}
          value={tag ?? ''}
          onChange={(chosen) => setFilter({ ...filter, tag: chosen })}
        />
      )}
    </>
  );
  const showAll: Action = { label: t('board.showAll'), onPress: () => setFilter(NO_FILTER) };

  return (
    <PushedScreen fixed title={t('screens.board')} footer={<Button {...add} />}>
      <RecordList
        look="cards"
        items={findNotes(notes, { tag, search: filter.search })}
        header={header}
        empty={<EmptyState glyph={SearchX} message={t('board.noMatch')} actions={[showAll]} />}
        renderItem={(note) => <NoteCard note={note} />}
      />
    </PushedScreen>
  );
}
