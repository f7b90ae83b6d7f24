import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTextScale } from './text-scale';
import { space, type Space } from './tokens';

type Props = ViewProps & { gap?: Space; grow?: boolean };

export function Column({ gap = 'md', grow, style, ...props }: Props): ReactNode {
  return <View style={[gaps[gap], grow && styles.grow, style]} {...props} />;
}

/** Children in a line, centred on each other. */
export function Inline({ gap = 'sm', grow, wrap, style, ...props }: Props & { wrap?: boolean }): ReactNode {
  return (
    <View style={[styles.inline, gaps[gap], grow && styles.grow, wrap && styles.wrap, style]} {...props} />
  );
}

type SideBySideProps = { children: ReactNode; minWidth?: number; gap?: Space };

/** Equal shares of the width. They stack where a share would be under `minWidth` at the user's text size. */
export function SideBySide({ children, minWidth = 120, gap = 'sm' }: SideBySideProps): ReactNode {
  const flexBasis = minWidth * useTextScale();
  return (
    <View style={[styles.shares, gaps[gap]]}>
      {Children.map(children, (child) => child && <View style={[styles.share, { flexBasis }]}>{child}</View>)}
    </View>
  );
}

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])),
);

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
  shares: { flexDirection: 'row', flexWrap: 'wrap' },
  share: { flexGrow: 1, flexShrink: 1 },
});
