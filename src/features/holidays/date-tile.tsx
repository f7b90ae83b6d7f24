import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/design-system/text';
import { themedStyles } from '@/design-system/theme';
import { size } from '@/design-system/tokens';
import { dayOfMonth, type IsoDate } from '@/models/dates/iso-date';
import { useFormat } from '@/store/hooks';

export function DateTile({ date }: { date: IsoDate }): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  return (
    <View style={styles.tile}>
      <Text variant="cellNumber" color="danger">
        {dayOfMonth(date)}
      </Text>
      <Text variant="cell" color="danger">
        {format.date(date, 'monthShort')}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    width: size.target,
    minHeight: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 16,
    backgroundColor: colors.dangerSoft,
  },
}));
