import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';

type Params<Key extends string> = Partial<Record<Key, string>>;

const SETTLE_MS = 250;

/**
 * State that lives in the address. A change shows at once and reaches the address a moment later, because
 * writing it redraws every navigator.
 */
export function useAddressState<Key extends string>(): [Params<Key>, (changed: Params<Key>) => void] {
  const navigation = useNavigation<{ setParams: (params: Params<Key>) => void }>();
  const params = useLocalSearchParams() as Params<Key>;
  const address = JSON.stringify(params);
  const [ahead, setAhead] = useState<{ of: string; params: Params<Key> }>();
  if (ahead && ahead.of !== address) setAhead(undefined);

  useEffect(() => {
    if (!ahead) return;
    const timer = setTimeout(() => navigation.setParams(ahead.params), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [ahead, navigation]);

  const change = (changed: Params<Key>): void =>
    setAhead((current) => ({
      of: address,
      params: { ...(current?.params ?? (JSON.parse(address) as Params<Key>)), ...changed },
    }));
  return [ahead?.params ?? params, change];
}
