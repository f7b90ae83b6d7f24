import { useState, type ReactNode } from 'react';
import { useWording } from '@/components/use-wording';
import { Button } from '@/design-system/button';
import { Sheet } from '@/design-system/sheet';
import { TextField } from '@/design-system/text-field';
import { leadName, readLead } from '@/models/reminders/lead-time';
import { REMINDER_LEAD_BOUNDS } from '@/models/settings/settings';

type Props = { leadMin: number; onSave: (leadMin: number) => void; onClose: () => void };

export function OtherLeadSheet({ leadMin, onSave, onClose }: Props): ReactNode {
  const wording = useWording();
  const [text, setText] = useState(String(leadMin));
  const typed = readLead(text);
  const { t } = wording;

  function save(): void {
    if (typed === undefined) return;
    onSave(typed);
    onClose();
  }

  return (
    <Sheet
      title={t('reminders.lead')}
      hasChanges={typed !== leadMin}
      onClose={onClose}
      footer={<Button label={t('common.save')} disabled={typed === undefined} onPress={save} />}
    >
      <TextField
        label={t('reminders.minutes')}
        inputMode="numeric"
        value={text}
        error={typed === undefined ? t('common.numberBetween', REMINDER_LEAD_BOUNDS) : undefined}
        hint={typed === undefined ? undefined : leadName(wording, typed)}
        onChange={setText}
        onSubmitEditing={save}
      />
    </Sheet>
  );
}
