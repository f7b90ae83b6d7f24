import FileDown from 'lucide-react-native/icons/file-down';
import Repeat from 'lucide-react-native/icons/repeat';
import Settings from 'lucide-react-native/icons/settings';
import Shapes from 'lucide-react-native/icons/shapes';
import Share from 'lucide-react-native/icons/share';
import Star from 'lucide-react-native/icons/star';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GLYPHS } from '@/components/glyphs';
import { LinkRow } from '@/components/link-row';
import { TabScreen } from '@/components/screen';
import { RowGroup } from '@/design-system/card';
import { useAppSelector, useData } from '@/store/hooks';
import { selectActiveEmployees } from '@/store/selectors';

export default function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  const { settings, timeOff, notes, templates, holidays } = useData();
  const people = useAppSelector(selectActiveEmployees).length;
  const pending = settings.teamMode ? timeOff.filter(({ status }) => status === 'pending').length : 0;

  return (
    <TabScreen title={t('screens.more')}>
      <RowGroup>
        <LinkRow
          href="/time-off"
          glyph={GLYPHS.vacation}
          title={t('screens.timeOff')}
          caption={pending > 0 ? t('more.pending', { count: pending }) : t('more.timeOff')}
        />
        <LinkRow
          href="/board"
          glyph={StickyNote}
          title={t('screens.board')}
          caption={t('more.notes', { count: notes.length })}
        />
      </RowGroup>
      <RowGroup>
        <LinkRow
          href="/templates"
          glyph={Shapes}
          title={t('screens.templates')}
          caption={t('more.templates', { count: templates.length })}
        />
        <LinkRow
          href="/patterns"
          glyph={Repeat}
          title={t('screens.patterns')}
          caption={t('patterns.caption')}
        />
        <LinkRow
          href="/holidays"
          glyph={Star}
          title={t('screens.holidays')}
          caption={t('more.holidays', { count: holidays.length })}
        />
        {settings.teamMode && (
          <LinkRow
            href="/employees"
            glyph={Users}
            title={t('common.employees')}
            caption={t('common.people', { count: people })}
          />
        )}
      </RowGroup>
      <RowGroup>
        <LinkRow href="/export" glyph={Share} title={t('screens.export')} caption={t('more.export')} />
        <LinkRow href="/import" glyph={FileDown} title={t('screens.import')} caption={t('more.import')} />
        <LinkRow
          href="/settings"
          glyph={Settings}
          title={t('screens.settings')}
          caption={t('more.settings')}
        />
      </RowGroup>
    </TabScreen>
  );
}
