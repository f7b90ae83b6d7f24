import { router, useLocalSearchParams } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Scale from 'lucide-react-native/icons/scale';
import Shuffle from 'lucide-react-native/icons/shuffle';
import Users from 'lucide-react-native/icons/users';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useState, type ReactNode } from 'react';
import { LinkRow } from '@/components/link-row';
import { goBack, PushedScreen } from '@/components/screen';
import { useCommit } from '@/components/use-commit';
import { useWording } from '@/components/use-wording';
import { Button, IconButton } from '@/design-system/button';
import { RowGroup, Section } from '@/design-system/card';
import { EmptyState } from '@/design-system/empty-state';
import { Column, Inline } from '@/design-system/layout';
import { SwitchRow } from '@/design-system/row';
import { SegmentedField } from '@/design-system/segmented';
import { WEEK_COUNT_OPTIONS, excludePastDays, getFillRange } from '@/models/autofill/fill-range';
import { hasCover } from '@/models/cover/cover';
import { isIsoDate, yearOf, type IsoDate } from '@/models/dates/iso-date';
import { dotted } from '@/models/locale/formatters';
import { changesApplied } from '@/store/data-events';
import { useAppSelector, useToday } from '@/store/hooks';
import { selectSettings, selectTemplates } from '@/store/selectors';
import { ProposalView } from './proposal-view';
import { SearchProgress } from './search-progress';
import { useProposal } from './use-proposal';

function InputLinks({ date }: { date: IsoDate }): ReactNode {
  const { t } = useWording();
  return (
    <Section title={t('autofill.inputs')}>
      <RowGroup>
        <LinkRow
          href={{ pathname: '/cover', params: { date } }}
          glyph={Users}
          title={t('cover.title')}
          caption={t('cover.caption')}
        />
        <LinkRow
          href="/availability"
          glyph={CalendarClock}
          title={t('availability.title')}
          caption={t('availability.caption')}
        />
        <LinkRow
          href="/settings/rules"
          glyph={Scale}
          title={t('settings.rules')}
          caption={t('workingTime.caption')}
        />
      </RowGroup>
    </Section>
  );
}

function ProposalScreen({ date }: { date: IsoDate }): ReactNode {
  const { t, format } = useWording();
  const commit = useCommit();
  const today = useToday();
  const { weekStart } = useAppSelector(selectSettings);
  const [weekCount, setWeekCount] = useState(1);
  const [fillsPast, setFillsPast] = useState(false);
  const [seed, setSeed] = useState(1);
  const wholeWeeks = getFillRange(date, weekCount, weekStart);
  const remainingDays = excludePastDays(wholeWeeks, today);
  const range = fillsPast ? wholeWeeks : remainingDays;
  const { search, proposal } = useProposal({ range, seed });
  const addedCount = proposal?.changes.add.length ?? 0;

  function applyProposal(): void {
    if (!proposal) return;
    goBack();
    commit(changesApplied(proposal.changes), t('autofill.applied', { count: addedCount }));
  }

  const footer = (
    <Inline>
      <IconButton
        glyph={Shuffle}
        label={t('autofill.another')}
        disabled={addedCount === 0}
        onPress={() => setSeed(seed + 1)}
      />
      <Column grow>
        <Button label={t('common.apply')} disabled={addedCount === 0} onPress={applyProposal} />
      </Column>
    </Inline>
  );

  return (
    <PushedScreen title={t('autofill.title')} footer={footer}>
      <SegmentedField
        label={dotted(t('autofill.length'), format.range(range, yearOf(today)))}
        options={WEEK_COUNT_OPTIONS.map((value) => ({ value, label: format.number(value) }))}
        value={weekCount}
        onChange={setWeekCount}
      />
      {remainingDays.from !== wholeWeeks.from && (
        <RowGroup>
          <SwitchRow title={t('autofill.fillPast')} value={fillsPast} onChange={setFillsPast} />
        </RowGroup>
      )}
      {proposal ? <ProposalView proposal={proposal} range={range} /> : <SearchProgress search={search} />}
      {proposal && <InputLinks date={date} />}
    </PushedScreen>
  );
}

export default function AutofillScreen(): ReactNode {
  const { t } = useWording();
  const params = useLocalSearchParams();
  const today = useToday();
  const date = isIsoDate(params.date) ? params.date : today;
  if (hasCover(useAppSelector(selectTemplates))) return <ProposalScreen date={date} />;

  const setCover = {
    label: t('autofill.setCover'),
    onPress: () => router.push({ pathname: '/cover', params: { date } }),
  };
  return (
    <PushedScreen title={t('autofill.title')}>
      <EmptyState glyph={WandSparkles} message={t('autofill.needsCover')} actions={[setCover]} />
    </PushedScreen>
  );
}
