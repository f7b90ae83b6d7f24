import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { LinkRow } from '@/components/link-row';
import { PushedScreen } from '@/components/screen';
import { ShiftIcon } from '@/components/shift-icon';
import { StarterTemplates } from '@/components/starter-templates';
import { useWording } from '@/components/use-wording';
import { Button } from '@/design-system/button';
import { RowGroup } from '@/design-system/card';
import { lookOfTemplate } from '@/models/day-plan';
import { shiftSummary } from '@/models/locale/wording';
import { useAppSelector } from '@/store/hooks';
import { selectTemplates } from '@/store/selectors';

export default function TemplatesScreen(): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const templates = useAppSelector(selectTemplates);
  const isEmpty = templates.length === 0;

  return (
    <PushedScreen
      title={t('screens.templates')}
      footer={
        !isEmpty && (
          <Button glyph={Plus} label={t('templates.new')} onPress={() => router.push('/templates/edit')} />
        )
      }
    >
      {isEmpty ? (
        <StarterTemplates />
      ) : (
        <RowGroup>
          {templates.map((template) => (
            <LinkRow
              key={template.id}
              href={{ pathname: '/templates/edit', params: { id: template.id } }}
              leading={<ShiftIcon look={lookOfTemplate(template)} />}
              title={template.name}
              caption={shiftSummary(wording, template) || t('templates.restCaption')}
            />
          ))}
        </RowGroup>
      )}
    </PushedScreen>
  );
}
