import Eraser from 'lucide-react-native/icons/eraser';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { badgeColors } from '@/design-system/badge-colors';
import { Button, IconButton } from '@/design-system/button';
import { BarItem, FloatingBar } from '@/design-system/floating-bar';
import { themedStyles, useScheme } from '@/design-system/theme';
import { space } from '@/design-system/tokens';
import { ERASER } from '@/models/changes/paint';
import { iconOf } from '@/models/templates/template';
import { settingsChanged } from '@/store/data-events';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectTemplates } from '@/store/selectors';
import { GLYPHS } from '../glyphs';
import { selectBrush, type Painting } from './use-painting';

export function PaintActions({ painting: { undo, stop } }: { painting: Painting }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <IconButton
        glyph={Undo}
        label={t('common.undo')}
        testID="undo"
        disabled={!undo}
        onPress={() => undo?.()}
      />
      <Button label={t('common.done')} compact testID="paint-done" onPress={stop} />
    </>
  );
}

export function BrushBar(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const scheme = useScheme();
  const dispatch = useAppDispatch();
  const brush = useAppSelector(selectBrush);
  const chosenId = brush === ERASER ? ERASER : brush.id;
  const brushes = [
    ...useAppSelector(selectTemplates).map((template) => ({
      id: template.id,
      label: template.name,
      glyph: GLYPHS[iconOf(template)],
      colors: template.isRest ? undefined : badgeColors(template.colorHex, scheme),
      testID: `brush-${template.name}`,
    })),
    { id: ERASER, label: t('calendar.erase'), glyph: Eraser, testID: 'eraser' },
  ];

  return (
    <FloatingBar role="radiogroup" aria-label={t('calendar.brush')}>
      <ScrollView horizontal contentContainerStyle={styles.brushes}>
        {brushes.map(({ id, ...item }) => (
          <BarItem
            key={id}
            {...item}
            role="radio"
            aria-checked={id === chosenId}
            onPress={() => dispatch(settingsChanged({ lastBrush: id }))}
            style={[styles.brush, id === chosenId && styles.chosen]}
          />
        ))}
      </ScrollView>
    </FloatingBar>
  );
}

const useStyles = themedStyles((colors) => ({
  brushes: { flexGrow: 1, gap: space.xs },
  brush: { maxWidth: 140, paddingHorizontal: space.xxs, borderWidth: 2, borderColor: 'transparent' },
  chosen: { borderColor: colors.text },
}));
