import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { ChangePreview } from '@/components/changes/change-preview';
import { useWording } from '@/components/use-wording';
import { Banner } from '@/design-system/banner';
import { IconButton } from '@/design-system/button';
import { Card } from '@/design-system/card';
import { Inline } from '@/design-system/layout';
import { Text } from '@/design-system/text';
import type { Proposal } from '@/models/autofill/proposal';
import { applyChanges } from '@/models/changes/change-set';
import { changesShifts } from '@/models/changes/change-summary';
import { weeksIn, type DateRange } from '@/models/dates/date-range';
import { yearOf } from '@/models/dates/iso-date';
import { sumBy } from '@/models/lists';
import { useData } from '@/store/hooks';
import { OpenShifts } from './open-shifts';
import { ProposedWeek } from './proposed-week';

/** A team deviation below about one shift gets no explanation. */
const MIN_EXPLAINED_DEVIATION_MINUTES = 8 * 60;

type Props = { proposal: Proposal; range: DateRange };

function RosterCard({ proposal: { changes, deviationMinutes }, range }: Props): ReactNode {
  const { t, format } = useWording();
  const data = useData();
  const weeks = weeksIn(range, data.settings.weekStart);
  const [weekIndex, setWeekIndex] = useState(0);
  const week = weeks[weekIndex] ?? range;
  // Past days that are left unfilled would distort the comparison.
  const explainsDeviation =
    range.from === weeks[0]?.from && Math.abs(deviationMinutes) >= MIN_EXPLAINED_DEVIATION_MINUTES;

  return (
    <Card title={t('autofill.roster')} testID="proposed-roster">
      {weeks.length > 1 && (
        <Inline>
          <IconButton
            glyph={ChevronLeft}
            kind="plain"
            label={t('common.previous.week')}
            disabled={weekIndex === 0}
            onPress={() => setWeekIndex(weekIndex - 1)}
          />
          <Text variant="label" centered grow>
            {format.range(week, yearOf(week.to))}
          </Text>
          <IconButton
            glyph={ChevronRight}
            kind="plain"
            label={t('common.next.week')}
            disabled={weekIndex === weeks.length - 1}
            onPress={() => setWeekIndex(weekIndex + 1)}
          />
        </Inline>
      )}
      <ProposedWeek data={applyChanges(data, changes)} week={week} />
      {explainsDeviation && (
        <Text variant="caption" color="secondary">
          {t(deviationMinutes < 0 ? 'autofill.belowContracts' : 'autofill.aboveContracts', {
            hours: format.hours(Math.abs(deviationMinutes)),
          })}
        </Text>
      )}
    </Card>
  );
}

export function ProposalView({ proposal, range }: Props): ReactNode {
  const { t } = useWording();
  const { changes, openShifts } = proposal;
  const openCount = sumBy(openShifts, ({ missing }) => missing);
  const addsShifts = changesShifts(changes);
  return (
    <>
      {openCount === 0 ? (
        <Banner meaning="success" message={t(addsShifts ? 'autofill.allFilled' : 'autofill.nothingOpen')} />
      ) : (
        <Banner
          meaning="warning"
          message={t('autofill.stayOpen', { count: openCount })}
          caption={t('autofill.stayOpenHint')}
        />
      )}
      {addsShifts && <RosterCard proposal={proposal} range={range} />}
      {openCount > 0 && <OpenShifts openShifts={openShifts} />}
      {addsShifts && <ChangePreview changes={changes} />}
    </>
  );
}
