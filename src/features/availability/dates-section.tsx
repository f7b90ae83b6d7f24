import Ban from 'lucide-react-native/icons/ban';
import Plus from 'lucide-react-native/icons/plus';
import ThumbsDown from 'lucide-react-native/icons/thumbs-down';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useWording } from '@/components/use-wording';
import { Button, IconButton } from '@/design-system/button';
import { Footnote, RowGroup, Section } from '@/design-system/card';
import { Row } from '@/design-system/row';
import type { Availability } from '@/models/availability/availability-schema';
import {
  listPreferences,
  addPreference,
  removePreference,
  type DatePreference,
} from '@/models/availability/date-preferences';
import { findById } from '@/models/lists';
import { capitalised, dotted } from '@/models/locale/formatters';
import { useAppSelector, useToday } from '@/store/hooks';
import { selectTemplates } from '@/store/selectors';
import { PreferenceSheet } from './preference-sheet';

const KIND_GLYPHS = { cannot: Ban, against: ThumbsDown, for: ThumbsUp };

type Props = { value: Availability; onChange: (availability: Availability) => void };

export function DatesSection({ value, onChange }: Props): ReactNode {
  const { t, format } = useWording();
  const today = useToday();
  const templates = useAppSelector(selectTemplates);
  const [isAdding, setAdding] = useState(false);
  const upcoming = listPreferences(value).filter(({ date }) => date >= today);

  function handleAdd(preference: DatePreference): void {
    setAdding(false);
    onChange(addPreference(value, preference));
  }

  return (
    <Section title={t('availability.dates')}>
      {upcoming.length === 0 ? (
        <Footnote>{t('availability.noDates')}</Footnote>
      ) : (
        <RowGroup>
          {upcoming.map((preference, index) => {
            const title = capitalised(format.date(preference.date, 'shortWithYear'));
            const caption = dotted(
              t(`availability.kind.${preference.kind}`),
              findById(templates, preference.templateId)?.name,
            );
            const removeButton = (
              <IconButton
                glyph={X}
                kind="plain"
                label={dotted(t('common.delete'), title, caption)}
                onPress={() => onChange(removePreference(value, preference))}
              />
            );
            return (
              <Row
                key={index}
                glyph={KIND_GLYPHS[preference.kind]}
                title={title}
                caption={caption}
                trailing={removeButton}
              />
            );
          })}
        </RowGroup>
      )}
      <Button
        glyph={Plus}
        label={t('availability.addDate')}
        kind="secondary"
        compact
        onPress={() => setAdding(true)}
      />
      {isAdding && <PreferenceSheet onAdd={handleAdd} onClose={() => setAdding(false)} />}
    </Section>
  );
}
