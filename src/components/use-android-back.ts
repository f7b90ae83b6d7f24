import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `stepBack` is given, Back calls it instead of leaving the app. */
export function useAndroidBack(stepBack: (() => void) | undefined): void {
  const navigation = useNavigation();
  const handleBack = useEffectEvent(() => {
    if (!stepBack || !navigation.isFocused()) return false;
    stepBack();
    return true;
  });
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
    return () => subscription.remove();
  }, []);
}
