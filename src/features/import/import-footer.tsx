import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommit } from '@/components/use-commit';
import { Button } from '@/design-system/button';
import { Text } from '@/design-system/text';
import type { Questions } from '@/formats/roster/entries/questions';
import type { ChangeSet } from '@/models/changes/change-set';
import { changesShifts } from '@/models/changes/change-summary';
import { includesDate, rangeAround } from '@/models/dates/date-range';
import type { IsoDate } from '@/models/dates/iso-date';
import { NOT_IMPORTED } from '@/models/importing/match-people';
import type { ImportPlan } from '@/models/importing/plan-import';
import { changesApplied } from '@/store/data-events';
import { useToday } from '@/store/hooks';

type Blocker = 'dates' | 'person' | 'codes' | 'nothingNew';

/** Returns the reason why the plan cannot be applied yet. */
export function findBlocker(
  { people, codes, changes }: ImportPlan,
  { dateOrder }: Questions,
): Blocker | undefined {
  if (dateOrder && !dateOrder.value) return 'dates';
  if (people.length > 0 && people.every(({ target }) => target === NOT_IMPORTED)) return 'person';
  if (changesShifts(changes) || changes.timeOff?.length) return undefined;
  return codes.some(({ meaning }) => !meaning) ? 'codes' : 'nothingNew';
}

/** Returns `today` if the changes span it, and otherwise the first changed date. */
function getDateToShow({ add, remove, timeOff = [] }: ChangeSet, today: IsoDate): IsoDate {
  const dates = add.concat(remove).map(({ date }) => date);
  const range = rangeAround(dates.concat(timeOff.map(({ startDate }) => startDate)));
  return !range || includesDate(range, today) ? today : range.from;
}

export function ImportFooter({
  plan,
  blocker,
}: {
  plan: ImportPlan;
  blocker: Blocker | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const commit = useCommit();
  const { changes, people, skipped } = plan;
  const overLimitCount = people.filter(({ exceedsFreeLimit }) => exceedsFreeLimit).length;
  const removedCount = changes.remove.filter(({ isRest }) => !isRest).length;
  // These repeat sections that may be scrolled out of view.
  const warnings = [
    removedCount > 0 && t('importing.removedCount', { count: removedCount }),
    overLimitCount > 0 && t('importing.people.overLimit', { count: overLimitCount }),
    skipped.length > 0 && t('importing.skippedCount', { count: skipped.length }),
  ];
  const caption = blocker ? t(`importing.blocker.${blocker}`) : warnings.filter(Boolean).join(' ');

  function applyPlan(): void {
    const count = changes.add.filter(({ isRest }) => !isRest).length;
    commit(changesApplied(changes), count > 0 ? t('importing.imported', { count }) : t('importing.updated'));
    const pathname = plan.isTeamImport && people.length > 1 ? '/team' : '/';
    router.dismissTo({ pathname, params: { date: getDateToShow(changes, today) } });
  }

  return (
    <>
      {!!caption && (
        <Text variant="caption" color={blocker ? 'secondary' : 'warning'} centered aria-live="polite">
          {caption}
        </Text>
      )}
      <Button label={t('importing.apply')} disabled={!!blocker} testID="import-apply" onPress={applyPlan} />
    </>
  );
}
