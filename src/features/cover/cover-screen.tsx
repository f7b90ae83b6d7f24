import { useLocalSearchParams } from 'expo-router';
import CalendarArrowDown from 'lucide-react-native/icons/calendar-arrow-down';
import { useState, type ReactNode } from 'react';
import { PushedScreen } from '@/components/screen';
import { StarterTemplates } from '@/components/starter-templates';
import { useLeaveGuard } from '@/components/use-leave-guard';
import { useWording } from '@/components/use-wording';
import { Button } from '@/design-system/button';
import { Footnote } from '@/design-system/card';
import { feelSuccess } from '@/design-system/haptics';
import {
  COVER_RULE,
  createCoverForm,
  createCoverFormFromWeek,
  findPlannedWeek,
  type CoverForm,
} from '@/models/cover/cover-form';
import { isIsoDate, yearOf } from '@/models/dates/iso-date';
import { accepts } from '@/models/employees/typed-number';
import type { ShiftTemplate } from '@/models/templates/template-schema';
import { templatesSaved } from '@/store/data-events';
import { useAppStore, useData, useToday } from '@/store/hooks';
import { CoverCard } from './cover-card';

export default function CoverScreen(): ReactNode {
  const { t, format } = useWording();
  const data = useData();
  const today = useToday();
  const store = useAppStore();
  const { date } = useLocalSearchParams();
  const [edited, setEdited] = useState<Record<string, CoverForm>>({});
  const templates = data.templates.filter(({ isRest }) => !isRest);
  const getForm = (template: ShiftTemplate): CoverForm => edited[template.id] ?? createCoverForm(template);
  const changed = templates.filter(
    (template) => getForm(template).join() !== createCoverForm(template).join(),
  );
  const isValid = changed.flatMap(getForm).every((text) => accepts(COVER_RULE, text));
  const leave = useLeaveGuard(changed.length > 0);
  const plannedWeek = findPlannedWeek(data, isIsoDate(date) ? date : today);

  function saveCover(): void {
    leave();
    const saved = changed.map((template) => ({ ...template, cover: getForm(template).map(COVER_RULE.read) }));
    if (saved.length === 0) return;
    store.dispatch(templatesSaved(saved));
    feelSuccess();
  }

  if (templates.length === 0) {
    return (
      <PushedScreen title={t('cover.title')}>
        <StarterTemplates />
      </PushedScreen>
    );
  }
  return (
    <PushedScreen
      title={t('cover.title')}
      footer={<Button label={t('common.save')} disabled={!isValid} onPress={saveCover} />}
    >
      <Footnote>{t('cover.intro')}</Footnote>
      {plannedWeek && (
        <Button
          glyph={CalendarArrowDown}
          label={t('cover.takeFrom', { week: format.range(plannedWeek, yearOf(today)) })}
          kind="secondary"
          compact
          onPress={() =>
            setEdited(
              Object.fromEntries(
                templates.map((template) => [
                  template.id,
                  createCoverFormFromWeek(data, template, plannedWeek),
                ]),
              ),
            )
          }
        />
      )}
      {templates.map((template) => (
        <CoverCard
          key={template.id}
          template={template}
          value={getForm(template)}
          onChange={(cover) => setEdited({ ...edited, [template.id]: cover })}
        />
      ))}
    </PushedScreen>
  );
}
