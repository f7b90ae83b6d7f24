import UserPen from 'lucide-react-native/icons/user-pen';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '@/components/link-row';
import { RowGroup } from '@/design-system/card';
import type { Roster } from '@/formats/export/roster';
import { hasDefaultName } from '@/formats/export/roster-wording';

/** Links to the name field while `roster` lists the user as "Me", which tells a recipient nothing. */
export function OwnNameRow({ roster }: { roster: Roster }): ReactNode {
  const { t } = useTranslation();
  if (!roster.employees.some((employee) => hasDefaultName(t, employee))) return null;
  return (
    <RowGroup>
      <LinkRow
        href="/contract"
        glyph={UserPen}
        title={t('exporting.addName')}
        caption={t('exporting.listedAs', { name: t('common.me') })}
      />
    </RowGroup>
  );
}
