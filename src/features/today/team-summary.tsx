import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FirstFew } from '@/components/first-few';
import { LinkRow } from '@/components/link-row';
import { FactLine } from '@/components/time-off/fact-line';
import { PendingRequest } from '@/components/time-off/pending-request';
import { Card, RowGroup, Section } from '@/design-system/card';
import { dailySummary } from '@/models/today/daily-summary';
import { useData, useFormat, useToday } from '@/store/hooks';
import { AbsenteeRow, CrewRow } from './people-rows';

export function TeamSummary({ now }: { now: Date }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { crews, workingCount, absentees, pending, shortfalls } = dailySummary(useData(), now);
  const grid = { pathname: '/team', params: { date: useToday() } } as const;

  return (
    <>
      <Section title={t('today.pending')} count={pending.length} countTestID="pending-count">
        {pending.length === 0 && (
          <Card>
            <FactLine glyph={CircleCheck} text={t('today.nothingPending')} color="tertiary" />
          </Card>
        )}
        <FirstFew items={pending} limit={5}>
          {(shown) =>
            shown.map((request) => (
              <RowGroup key={request.id}>
                <PendingRequest request={request} />
              </RowGroup>
            ))
          }
        </FirstFew>
      </Section>
      <Section title={t('today.working')} count={workingCount} countTestID="working-count">
        <RowGroup>
          {crews.map((crew) => (
            <CrewRow key={crew.shift.id} crew={crew} />
          ))}
          {shortfalls.map(({ template, missing }) => (
            <LinkRow
              key={template.id}
              href={grid}
              glyph={TriangleAlert}
              title={t('today.short', { count: missing })}
              titleColor="danger"
              caption={`${template.name} · ${format.times(template)}`}
            />
          ))}
          {crews.length + shortfalls.length === 0 && (
            <LinkRow href={grid} title={t('today.nobodyWorks')} caption={t('today.planWeek')} />
          )}
        </RowGroup>
      </Section>
      <Section title={t('common.absent')} count={absentees.length} countTestID="absent-count">
        <RowGroup>
          {absentees.map((absentee) => (
            <AbsenteeRow key={absentee.employee.id} absentee={absentee} />
          ))}
          <LinkRow
            href="/time-off/edit"
            glyph={Plus}
            title={t('timeOff.add')}
            caption={absentees.length === 0 ? t('today.nobodyAbsent') : undefined}
          />
        </RowGroup>
      </Section>
    </>
  );
}
