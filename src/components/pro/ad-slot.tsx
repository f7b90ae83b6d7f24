import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Tappable } from '@/design-system/tappable';
import { Text } from '@/design-system/text';
import { themedStyles } from '@/design-system/theme';
import { radius, size, space } from '@/design-system/tokens';
import { usePorts } from '@/store/hooks';
import { offerPro, useIsAllowed } from './pro-gate';

export function AdSlot(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { billing } = usePorts();
  if (useIsAllowed('noAds')) return null;

  return (
    <View testID="ad-slot" style={styles.slot}>
      <View style={styles.strip} />
      <Text variant="cell" color="tertiary">
        {t('pro.ad')}
      </Text>
      <View style={styles.ad}>{billing?.ads.slot()}</View>
      <Tappable onPress={() => offerPro('noAds')} style={styles.remove}>
        <Text variant="cell" color="accent">
          {t('pro.removeAds')}
        </Text>
      </Tappable>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  // The strip is slimmer than its touch target, which reaches into the gaps around it.
  slot: {
    width: '100%',
    maxWidth: size.content,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -space.xs,
    paddingLeft: space.xl,
    paddingRight: space.md,
  },
  strip: {
    position: 'absolute',
    top: space.sm,
    bottom: space.sm,
    left: space.md,
    right: space.md,
    borderRadius: radius.sm,
    backgroundColor: colors.muted,
  },
  ad: { flex: 1, alignItems: 'center' },
  remove: { minHeight: size.target, justifyContent: 'center', paddingHorizontal: space.md },
}));
