import { useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

type RenderPage = (pageKey: string) => ReactNode;

type Props = {
  previousKey: string;
  currentKey: string;
  nextKey: string;
  renderPage: RenderPage;
  pageStyle: StyleProp<ViewStyle>;
};

type PageProps = Pick<Props, 'renderPage' | 'pageStyle'> & { pageKey: string; isHidden: boolean };

// Hidden with a style instead of <Activity>, which would re-run every cell's effects on each page change.
function Page({ pageKey, isHidden, renderPage, pageStyle }: PageProps): ReactNode {
  return <View style={isHidden ? styles.hidden : pageStyle}>{renderPage(pageKey)}</View>;
}

/** Renders the previous and next pages hidden and at low priority, so that paging only changes two styles. */
export function PrerenderedPages(props: Props): ReactNode {
  const { currentKey, pageStyle } = props;
  const deferredProps = useDeferredValue<Props | null>(props, null);
  const deferredKeys = deferredProps
    ? [deferredProps.previousKey, deferredProps.currentKey, deferredProps.nextKey]
    : [];

  return [...new Set([...deferredKeys, currentKey])].map((pageKey) => {
    const isHidden = pageKey !== currentKey;
    const { renderPage } = isHidden && deferredProps ? deferredProps : props;
    return (
      <Page
        key={pageKey}
        pageKey={pageKey}
        isHidden={isHidden}
        renderPage={renderPage}
        pageStyle={pageStyle}
      />
    );
  });
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
