import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from '@/design-system/card';
import { themedStyles } from '@/design-system/theme';
import { radius, space } from '@/design-system/tokens';
import type { Identified } from '@/models/lists';

type Props<Item> = {
  items: readonly Item[];
  renderItem: (item: Item) => ReactElement;
  /** Rows share one card. Cards draw their own. */
  look?: 'rows' | 'cards';
  header?: ReactNode;
  footer?: ReactNode;
  empty?: ReactElement;
};

/** A list of any length that fills a `fixed` screen. Its header and footer scroll with it. */
export function RecordList<Item extends Identified>({
  items,
  renderItem,
  look = 'rows',
  header,
  footer,
  empty,
}: Props<Item>): ReactNode {
  const styles = useStyles();
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListFooterComponent={footer ? <View style={styles.footer}>{footer}</View> : null}
      ListEmptyComponent={empty}
      renderItem={({ item, index }) =>
        look === 'cards' ? (
          <View style={index > 0 && styles.laterCard}>{renderItem(item)}</View>
        ) : (
          <View style={[styles.row, index === 0 && styles.first, index === items.length - 1 && styles.last]}>
            {index > 0 && <Divider />}
            {renderItem(item)}
          </View>
        )
      }
    />
  );
}

const useStyles = themedStyles((colors) => ({
  header: { gap: space.md, paddingBottom: space.md },
  footer: { gap: space.md, paddingTop: space.md },
  laterCard: { paddingTop: space.md },
  row: {
    paddingHorizontal: 14,
    backgroundColor: colors.card,
    borderColor: colors.line,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    paddingTop: space.xxs,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.lg,
    borderBottomRightRadius: radius.lg,
    paddingBottom: space.xxs,
  },
}));
