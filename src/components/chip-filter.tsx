import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { ChipChoice } from '@/design-system/chip';
import type { ChoiceProps } from '@/design-system/segmented';

/** A list's filter, on one line that scrolls sideways. */
export function ChipFilter<Value extends string>(props: ChoiceProps<Value>): ReactNode {
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
      <ChipChoice {...props} />
    </ScrollView>
  );
}
