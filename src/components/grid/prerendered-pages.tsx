import { startTransition, useDeferredValue, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

type PageContentProps = { renderPage: (pageKey: string) => ReactNode; pageStyle: StyleProp<ViewStyle> };
type PageProps = PageContentProps & { pageKey: string; isVisible: boolean };
type Props = PageContentProps & { previousKey: string; currentKey: string; nextKey: string };

// Hidden with a style instead of <Activity>, which would re-run every cell's effects on each page change.
function Page({ pageKey, isVisible, renderPage, pageStyle }: PageProps): ReactNode {
  return <View style={isVisible ? pageStyle : styles.hidden}>{renderPage(pageKey)}</View>;
}

/** Renders the next and previous pages hidden and at low priority, so that paging only changes two styles. */
export function PrerenderedPages({
  previousKey,
  currentKey,
  nextKey,
  renderPage,
  pageStyle,
}: Props): ReactNode {
  const [mountedKeys, setMountedKeys] = useState([currentKey]);
  const deferredRenderPage = useDeferredValue(renderPage);

  // Mounts one page per transition, because an interrupted transition discards all of its work.
  useEffect(() => {
    const keysByPriority = [currentKey, nextKey, previousKey];
    const missingKey = keysByPriority.find((key) => !mountedKeys.includes(key));
    if (missingKey === undefined) return;
    startTransition(() =>
      setMountedKeys(keysByPriority.filter((key) => key === missingKey || mountedKeys.includes(key))),
    );
  }, [mountedKeys, previousKey, currentKey, nextKey]);

  // The keys are dates. Sorting them keeps the order stable, so that no mounted page is moved.
  return [...new Set([...mountedKeys, currentKey])]
    .sort()
    .map((pageKey) => (
      <Page
        key={pageKey}
        pageKey={pageKey}
        isVisible={pageKey === currentKey}
        renderPage={pageKey === currentKey ? renderPage : deferredRenderPage}
        pageStyle={pageStyle}
      />
    ));
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
