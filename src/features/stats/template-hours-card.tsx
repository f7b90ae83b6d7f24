import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ShiftIcon } from '@/components/shift-icon';
import { useWording } from '@/components/use-wording';
import { Card } from '@/design-system/card';
import { Column, Inline } from '@/design-system/layout';
import { CUSTOM_LOOK, lookOfTemplate } from '@/models/day-plan';
import type { TemplateHours } from '@/models/figures/breakdowns';
import { findById } from '@/models/lists';
import type { ShiftTemplate } from '@/models/templates/template-schema';
import { FigureLine } from './figure-line';

type Props = { hours: readonly TemplateHours[]; templates: readonly ShiftTemplate[] };

export function TemplateHoursCard({ hours, templates }: Props): ReactNode {
  const { t, format } = useWording();
  const most = Math.max(1, ...hours.map(({ minutes }) => minutes));
  return (
    <Card title={t('stats.byTemplate')}>
      {hours.map(({ templateId, shifts, minutes }) => {
        const template = findById(templates, templateId);
        const look = template ? lookOfTemplate(template) : CUSTOM_LOOK;
        return (
          <Inline key={templateId ?? ''} gap="md">
            <ShiftIcon look={look} small />
            <Column gap="xs" grow>
              <FigureLine
                label={look.name ?? t('shift.custom')}
                detail={t('common.shifts', { count: shifts })}
                value={format.hours(minutes)}
              />
              <View
                style={[styles.bar, { width: `${(minutes / most) * 100}%`, backgroundColor: look.colorHex }]}
              />
            </Column>
          </Inline>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, minWidth: 6, borderRadius: 3 } });
