import X from 'lucide-react-native/icons/x';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent } from 'react-native';
import { IconButton } from './button';
import { confirmDiscard } from './dialog';
import { FloatingPanel } from './floating-panel';
import { FormScroller } from './form-scroller';
import { Text } from './text';
import { themedStyles } from './theme';
import { space } from './tokens';

type Props = {
  title: string;
  onClose: () => void;
  /** Asks before closing. */
  hasChanges?: boolean;
  footer?: ReactNode;
  children: ReactNode;
  testID?: string;
};

const PULL_DISTANCE = 60;

const heightOf = ({ nativeEvent }: GestureResponderEvent): number =>
  nativeEvent.changedTouches[0]?.pageY ?? 0;

/** Open while it is mounted. Pulling its head down closes it too. */
export function Sheet({ title, onClose, hasChanges, footer, children, testID }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const close = async (): Promise<void> => {
    if (!hasChanges || (await confirmDiscard(t))) onClose();
  };
  const grabbedAt = useRef(0);
  const grab = (event: GestureResponderEvent): void => void (grabbedAt.current = heightOf(event));
  const release = (event: GestureResponderEvent): void => {
    if (heightOf(event) - grabbedAt.current > PULL_DISTANCE) void close();
  };
  return (
    <FloatingPanel label={title} onDismiss={close} testID={testID}>
      <View onTouchStart={grab} onTouchEnd={release}>
        <View style={styles.handle} />
        <View style={styles.header}>
          <Text variant="heading" role="heading" grow>
            {title}
          </Text>
          <IconButton glyph={X} kind="plain" label={t('common.close')} onPress={close} />
        </View>
      </View>
      <FormScroller style={styles.scroller} contentContainerStyle={styles.content}>
        {children}
      </FormScroller>
      <View style={footer ? styles.footer : styles.lip}>{footer}</View>
    </FloatingPanel>
  );
}

const useStyles = themedStyles((colors) => ({
  handle: {
    alignSelf: 'center',
    width: 38,
    height: 4,
    marginTop: 10,
    borderRadius: 2,
    backgroundColor: colors.controlBorder,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 20,
    paddingRight: space.md,
    paddingVertical: space.xs,
  },
  scroller: { flexGrow: 0 },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.md },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.lg },
  lip: { height: space.xs },
}));
