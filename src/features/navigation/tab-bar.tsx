import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Clock from 'lucide-react-native/icons/clock';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AdSlot } from '@/components/pro/ad-slot';
import { BarItem, FloatingBar } from '@/design-system/floating-bar';
import { useColors } from '@/design-system/theme';
import { useAppSelector } from '@/store/hooks';
import { selectTeamMode } from '@/store/selectors';

const TABS = [
  { route: 'index', name: 'calendar', glyph: CalendarDays },
  { route: 'today', name: 'today', glyph: Clock },
  { route: 'team', name: 'team', glyph: Users },
  { route: 'stats', name: 'stats', glyph: ChartColumn },
  { route: 'more', name: 'more', glyph: LayoutGrid },
] as const;

export function TabBar({
  current,
  onSelect,
}: {
  current: string | undefined;
  onSelect: (route: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const teamMode = useAppSelector(selectTeamMode);
  // The brushes take the bar's place.
  if (useAppSelector((state) => state.screen.isPainting)) return null;

  return (
    <>
      <AdSlot />
      <FloatingBar role="tablist">
        {TABS.filter(({ route }) => teamMode || route !== 'team').map(({ route, name, glyph }) => (
          <BarItem
            key={route}
            role="tab"
            aria-selected={route === current}
            glyph={glyph}
            label={t(`screens.${name}`)}
            colors={route === current ? { fill: colors.accentSoft, ink: colors.accent } : undefined}
            onPress={() => onSelect(route)}
          />
        ))}
      </FloatingBar>
    </>
  );
}
