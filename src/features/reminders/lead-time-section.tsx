import { useState, type ReactNode } from 'react';
import { useWording } from '@/components/use-wording';
import { Section } from '@/design-system/card';
import { ChipChoice } from '@/design-system/chip';
import { settingsChanged } from '@/store/data-events';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { OtherLeadSheet } from './other-lead-sheet';

const USUAL_LEADS = [0, 15, 30, 60, 90, 120, 720];
const OTHER = 'other';

export function LeadTimeSection(): ReactNode {
  const { t, format } = useWording();
  const dispatch = useAppDispatch();
  const leadMin = useAppSelector((state) => state.data.settings.reminderLeadMin);
  const [isTyping, setTyping] = useState(false);

  const save = (reminderLeadMin: number): void => void dispatch(settingsChanged({ reminderLeadMin }));
  const leads = [...new Set([...USUAL_LEADS, leadMin])]
    .sort((first, second) => first - second)
    .map((value) => ({ value, label: value === 0 ? t('reminders.atStart') : format.duration(value) }));

  return (
    <Section title={t('reminders.lead')}>
      <ChipChoice<number | typeof OTHER>
        label={t('reminders.lead')}
        options={[...leads, { value: OTHER, label: t('reminders.otherLead') }]}
        value={leadMin}
        onChange={(chosen) => (chosen === OTHER ? setTyping(true) : save(chosen))}
      />
      {isTyping && <OtherLeadSheet leadMin={leadMin} onSave={save} onClose={() => setTyping(false)} />}
    </Section>
  );
}
