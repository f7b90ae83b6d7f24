import type { ReactNode } from 'react';
import { NumberField } from '@/components/fields/number-field';
import { PushedScreen } from '@/components/screen';
import { useCommit } from '@/components/use-commit';
import { useDraft } from '@/components/use-draft';
import { useLeaveGuard } from '@/components/use-leave-guard';
import { useWording } from '@/components/use-wording';
import { Button } from '@/design-system/button';
import { Card, Footnote } from '@/design-system/card';
import { SwitchRow } from '@/design-system/row';
import { isInHours, RULE_NAMES } from '@/models/working-time/rules';
import { LIMIT_FIELDS, parseLimitsForm, createLimitsForm } from '@/models/working-time/limits-form';
import { DEFAULT_WORK_LIMITS } from '@/models/working-time/work-limits';
import { changesApplied } from '@/store/data-events';
import { useAppSelector } from '@/store/hooks';
import { selectSettings } from '@/store/selectors';

export default function RulesScreen(): ReactNode {
  const { t, format } = useWording();
  const commit = useCommit();
  const settings = useAppSelector(selectSettings);
  const { draft, change, hasChanges } = useDraft(() =>
    createLimitsForm(settings.workLimits, format.typedNumber),
  );
  const leave = useLeaveGuard(hasChanges);
  const workLimits = parseLimitsForm(draft);

  function saveLimits(): void {
    leave();
    if (workLimits && hasChanges)
      commit(changesApplied({ add: [], remove: [], settings: { workLimits } }), t('workingTime.saved'));
  }

  return (
    <PushedScreen
      title={t('settings.rules')}
      footer={<Button label={t('common.save')} disabled={!workLimits} onPress={saveLimits} />}
    >
      <Footnote>{t('workingTime.intro')}</Footnote>
      {RULE_NAMES.map((rule) => {
        const { isEnabled, text } = draft[rule];
        const title = t(`workingTime.rules.${rule}`);
        const unit = t(
          `workingTime.unit.${isInHours(rule) ? 'hours' : rule === 'maxWeekends' ? 'weekends' : 'days'}`,
        );
        return (
          <Card key={rule}>
            <SwitchRow
              compact
              title={title}
              caption={t(`workingTime.about.${rule}`)}
              value={isEnabled}
              onChange={(value) => change({ [rule]: { isEnabled: value, text } })}
            />
            {isEnabled && (
              <NumberField
                label={unit}
                aria-label={`${title}, ${unit}`}
                rule={LIMIT_FIELDS[rule]}
                inputMode={isInHours(rule) ? 'decimal' : 'numeric'}
                value={text}
                onChange={(newText) => change({ [rule]: { isEnabled, text: newText } })}
              />
            )}
          </Card>
        );
      })}
      <Button
        label={t('workingTime.reset')}
        kind="link"
        compact
        onPress={() => change(createLimitsForm(DEFAULT_WORK_LIMITS, format.typedNumber))}
      />
    </PushedScreen>
  );
}
