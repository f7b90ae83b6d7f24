import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Text } from './text';
import { themedStyles } from './theme';
import { radius, space } from './tokens';

/** `bare` leaves out the padding, for grids that run to the card's edge. */
export function Card({
  title,
  bare,
  style,
  children,
  ...props
}: ViewProps & { title?: string; bare?: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.card, !bare && styles.padded, style]} {...props}>
      {title !== undefined && (
        <Text variant="label" role="heading" aria-level={2}>
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

/** A card of rows with lines between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Card bare style={styles.rows}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

type SectionProps = { title: string; count?: number; countTestID?: string; children: ReactNode };

export function Section({ title, count, countTestID, children }: SectionProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <Text variant="label" color="secondary" role="heading" aria-level={2} style={styles.sectionTitle}>
        {title}
        {count !== undefined && ' · '}
        {count !== undefined && (
          <Text variant="label" color="secondary" testID={countTestID}>
            {count}
          </Text>
        )}
      </Text>
      {children}
    </View>
  );
}

/** Small print under a card or a control. */
export function Footnote({ children }: { children: ReactNode }): ReactNode {
  return (
    <Text variant="caption" color="tertiary" style={useStyles().sectionTitle}>
      {children}
    </Text>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { backgroundColor: colors.card, borderRadius: radius.lg, borderWidth: 1, borderColor: colors.line },
  padded: { padding: space.lg, gap: space.md },
  rows: { paddingHorizontal: 14, paddingVertical: space.xxs },
  divider: { height: 1, backgroundColor: colors.line },
  section: { gap: space.sm, marginTop: space.xs },
  sectionTitle: { paddingHorizontal: 6 },
}));
