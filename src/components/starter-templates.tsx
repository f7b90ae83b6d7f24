import { router } from 'expo-router';
import Shapes from 'lucide-react-native/icons/shapes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Action } from '@/design-system/button';
import { EmptyState } from '@/design-system/empty-state';
import { stockTemplate } from '@/models/templates/stock-templates';
import { templatesSaved } from '@/store/data-events';
import { usePorts } from '@/store/hooks';
import { useCommit } from './use-commit';

const STARTERS = ['morning', 'afternoon', 'night', 'rest'] as const;

type Props = { moreActions?: Action[]; hasPaintButton?: boolean };

/** What any screen shows that needs templates and finds none. */
export function StarterTemplates({ moreActions = [], hasPaintButton }: Props): ReactNode {
  const { t } = useTranslation();
  const { newId } = usePorts();
  const commit = useCommit();

  function addStarters(): void {
    const templates = STARTERS.map((kind) => stockTemplate(kind, newId(), t(`templates.stock.${kind}`)));
    commit(templatesSaved(templates), t(hasPaintButton ? 'templates.startersAdded' : 'templates.added'));
  }

  const actions = [
    { label: t('templates.addStarters'), onPress: addStarters },
    ...moreActions,
    { label: t('templates.createOwn'), onPress: () => router.push('/templates/edit') },
  ];
  return <EmptyState glyph={Shapes} message={t('templates.invitation')} actions={actions} />;
}
