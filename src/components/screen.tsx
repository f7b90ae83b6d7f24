import { router } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/design-system/button';
import { FormScroller } from '@/design-system/form-scroller';
import { useNarrowScreen } from '@/design-system/room';
import { Text } from '@/design-system/text';
import { size, space } from '@/design-system/tokens';

type BodyProps = {
  /** Stays at the bottom and rises with the keyboard. It holds the screen's primary action. */
  footer?: ReactNode;
  /** For a child that scrolls by itself, such as a list. */
  fixed?: boolean;
  children: ReactNode;
};

type ScreenProps = BodyProps & { title: string; actions?: ReactNode };

/** Goes home when the screen was opened by its address and has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

function Body({ fixed, footer, children }: BodyProps): ReactNode {
  return (
    <>
      {fixed ? (
        <View style={[styles.content, styles.fixed]}>{children}</View>
      ) : (
        <FormScroller contentContainerStyle={styles.content}>{children}</FormScroller>
      )}
      {!!footer && <View style={styles.footer}>{footer}</View>}
    </>
  );
}

export function TabScreen({ title, actions, wide, ...body }: ScreenProps & { wide?: boolean }): ReactNode {
  const isNarrow = useNarrowScreen();
  return (
    <View style={[styles.column, wide && styles.wide]}>
      <View style={[styles.header, styles.tabHeader]}>
        <Text variant={isNarrow ? 'heading' : 'title'} role="heading" style={styles.tabTitle}>
          {title}
        </Text>
        <View style={styles.actions}>{actions}</View>
      </View>
      <Body {...body} />
    </View>
  );
}

/** A screen outside the tabs, clear of the keyboard and the home bar. */
export function BareScreen({ header, ...body }: BodyProps & { header?: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={insets.top} style={styles.column}>
      {header}
      <Body {...body} />
      <View style={{ height: Math.max(insets.bottom - space.sm, space.xs) }} />
    </KeyboardAvoidingView>
  );
}

export function PushedScreen({ title, actions, ...body }: ScreenProps): ReactNode {
  const { t } = useTranslation();
  const header = (
    <View style={styles.header}>
      <IconButton glyph={ArrowLeft} kind="plain" label={t('common.back')} onPress={goBack} />
      <Text variant="heading" role="heading" centered grow>
        {title}
      </Text>
      <View style={[styles.actions, styles.counterweight]}>{actions}</View>
    </View>
  );
  return <BareScreen header={header} {...body} />;
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: size.content, alignSelf: 'center' },
  wide: { maxWidth: size.wideContent },
  header: { minHeight: 72, flexDirection: 'row', alignItems: 'center', gap: space.xs, padding: space.md },
  tabHeader: { flexWrap: 'wrap', alignContent: 'center' },
  tabTitle: { flexGrow: 1, flexShrink: 1, paddingLeft: space.xs },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginLeft: 'auto',
    maxWidth: '100%',
  },
  counterweight: { minWidth: size.target },
  content: { flexGrow: 1, gap: space.md, paddingHorizontal: space.md, paddingBottom: space.sm },
  fixed: { flex: 1 },
  footer: { gap: space.sm, paddingHorizontal: space.md, paddingTop: space.xs, paddingBottom: space.sm },
});
