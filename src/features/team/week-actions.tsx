import { router } from 'expo-router';
import Repeat from 'lucide-react-native/icons/repeat';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useState, type ReactNode } from 'react';
import { PlanningSheet } from '@/components/planning-sheet';
import { useWording } from '@/components/use-wording';
import { describeBreach } from '@/components/working-time/describe-breach';
import { Banner } from '@/design-system/banner';
import { Button, IconButton } from '@/design-system/button';
import { Column, Inline } from '@/design-system/layout';
import { Sheet } from '@/design-system/sheet';
import { hasCover, shortfallsIn } from '@/models/cover/cover';
import type { DateRange } from '@/models/dates/date-range';
import { sumBy } from '@/models/lists';
import { dotted } from '@/models/locale/formatters';
import type { PlannerData } from '@/models/planner-data';
import { breachesIn } from '@/models/working-time/breaches';
import { useAppSelector } from '@/store/hooks';
import { selectActiveEmployees } from '@/store/selectors';

export function WeekActions({ data, week }: { data: PlannerData; week: DateRange }): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const employees = useAppSelector(selectActiveEmployees);
  const [sheet, setSheet] = useState<'planning' | 'warnings'>();
  const close = (): void => setSheet(undefined);
  const params = { date: week.from };
  const open = sumBy(shortfallsIn(data, week), ({ missing }) => missing);
  const warnings = employees.flatMap(({ id, name }) =>
    breachesIn(data, id, week).map((breach) => ({ name, breach })),
  );
  const warningsTitle = t('team.warnings', { count: warnings.length });

  return (
    <Inline>
      <IconButton glyph={Repeat} label={t('calendar.planAhead')} onPress={() => setSheet('planning')} />
      {warnings.length > 0 && (
        <IconButton
          glyph={TriangleAlert}
          kind="warning"
          label={warningsTitle}
          onPress={() => setSheet('warnings')}
        />
      )}
      <Column grow>
        {hasCover(data.templates) ? (
          <Button
            glyph={WandSparkles}
            label={t('team.fill', { count: open })}
            kind={open > 0 ? 'primary' : 'muted'}
            compact
            onPress={() => router.push({ pathname: '/autofill', params })}
          />
        ) : (
          <Button
            glyph={WandSparkles}
            label={t('team.setCover')}
            kind="muted"
            compact
            onPress={() => router.push({ pathname: '/cover', params })}
          />
        )}
      </Column>
      {sheet === 'planning' && <PlanningSheet date={week.from} employeeId={undefined} onClose={close} />}
      {sheet === 'warnings' && (
        <Sheet title={warningsTitle} onClose={close}>
          {warnings.map(({ name, breach }, index) => (
            <Banner
              key={index}
              meaning="warning"
              message={dotted(name, format.date(breach.date, 'short'))}
              caption={describeBreach(wording, data, breach)}
            />
          ))}
          <Button
            label={t('settings.rules')}
            kind="link"
            compact
            onPress={() => {
              close();
              router.push('/settings/rules');
            }}
          />
        </Sheet>
      )}
    </Inline>
  );
}
