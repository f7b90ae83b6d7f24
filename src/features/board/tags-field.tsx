import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/design-system/card';
import { ChipSet } from '@/design-system/chip';
import { TextField } from '@/design-system/text-field';
import { toggled } from '@/models/lists';
import { tagsOfDraft, type NoteDraft } from '@/models/notes/note-draft';
import { distinctTags, includesTag, tagsInUse } from '@/models/notes/tags';
import { useData } from '@/store/hooks';

type Props = { draft: NoteDraft; onChange: (fields: Partial<NoteDraft>) => void };

export function TagsField({ draft, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const offered = distinctTags([...tagsInUse(useData().notes), ...draft.tags]);
  const chosen = offered.filter((tag) => includesTag(draft.tags, tag));

  return (
    <Section title={t('board.tags')}>
      {offered.length > 0 && (
        <ChipSet
          label={t('board.tags')}
          options={offered.map((tag) => ({ value: tag, label: tag }))}
          values={chosen}
          onToggle={(tag) => onChange({ tags: toggled(chosen, tag) })}
        />
      )}
      <TextField
        label={t('board.newTags')}
        hint={t('board.newTagsHint')}
        autoCapitalize="none"
        value={draft.typedTags}
        onChange={(typedTags) => onChange({ typedTags })}
        onSubmitEditing={() => onChange({ tags: tagsOfDraft(draft), typedTags: '' })}
      />
    </Section>
  );
}
