import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { Column } from '@/design-system/layout';
import type { Shortfall } from '@/models/cover/cover';
import { findById } from '@/models/lists';
import type { Wording } from '@/models/locale/wording';
import { balancesAfter, othersOff, shortfallsAfter } from '@/models/time-off/request-effects';
import type { TimeOff } from '@/models/time-off/time-off-schema';
import { useData } from '@/store/hooks';
import { GLYPHS } from '../glyphs';
import { useWording } from '../use-wording';
import { FactLine } from './fact-line';

const NAMED_SHORTFALLS = 3;

function listShortfalls({ t, format }: Wording, shortfalls: readonly Shortfall[]): string {
  const list = shortfalls
    .slice(0, NAMED_SHORTFALLS)
    .map(({ date, template, missing }) => {
      const shift = `${template.name} ${format.date(date, 'dayMonthShort')}`;
      return missing > 1 ? `${shift} (${format.number(-missing)})` : shift;
    })
    .join(', ');
  const more = shortfalls.length - NAMED_SHORTFALLS;
  return more > 0 ? t('timeOff.andMore', { list, more }) : list;
}

/** What approving the request means: for the balance and, in a team, for the others. */
export function RequestEffects({ request }: { request: TimeOff }): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const data = useData();
  const { teamMode } = data.settings;
  const employee = findById(data.employees, request.employeeId);
  const balances = employee ? balancesAfter(data, employee, request) : [];
  if (!teamMode && balances.length === 0) return null;

  const shortfalls = teamMode ? shortfallsAfter(data, request) : [];
  const names = othersOff(data, request)
    .map(({ employee: { name }, isPending }) => (isPending ? t('timeOff.hasAsked', { name }) : name))
    .join(', ');
  return (
    <Column gap="xs">
      {balances.map(({ year, remaining }) =>
        remaining < 0 ? (
          <FactLine
            key={year}
            glyph={TriangleAlert}
            color="danger"
            text={t('timeOff.overAfter', { count: -remaining, year })}
          />
        ) : (
          <FactLine
            key={year}
            glyph={GLYPHS.vacation}
            text={t('timeOff.leftAfter', { count: remaining, year })}
          />
        ),
      )}
      {teamMode && (
        <FactLine glyph={Users} text={names ? t('timeOff.alsoOff', { names }) : t('timeOff.nobodyElseOff')} />
      )}
      {shortfalls.length > 0 && (
        <FactLine
          glyph={TriangleAlert}
          color="warning"
          text={t('timeOff.leavesShort', { shifts: listShortfalls(wording, shortfalls) })}
        />
      )}
    </Column>
  );
}
