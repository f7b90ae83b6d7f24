import { StatusBar } from 'expo-status-bar';
import { useEffect, useLayoutEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { switchLanguage } from '@/content/translator';
import { DialogHost } from '@/design-system/dialog';
import { OverlayHost } from '@/design-system/overlay';
import { applySystemLook } from '@/design-system/system-look';
import { SchemeContext } from '@/design-system/theme';
import { ToastHost } from '@/design-system/toast';
import { COLORS } from '@/design-system/tokens';
import { useAppSelector } from '@/store/hooks';
import { selectIsSetUp } from '@/store/selectors';

/** Applies the theme and the language, keeps clear of the status bar, and hosts what floats over the screens. */
export function AppFrame({ children }: { children: ReactNode }): ReactNode {
  const { language } = useTranslation().i18n;
  const { top, left, right } = useSafeAreaInsets();
  const theme = useAppSelector((state) => state.data.settings.theme);
  const chosenLanguage = useAppSelector((state) => selectIsSetUp(state) && state.data.settings.language);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const followsSystem = theme === 'system';
  const scheme = followsSystem ? systemScheme : theme;

  useLayoutEffect(
    () => applySystemLook({ scheme, followsSystem, language }),
    [scheme, followsSystem, language],
  );
  useEffect(() => {
    if (chosenLanguage) void switchLanguage(chosenLanguage);
  }, [chosenLanguage]);

  return (
    <SchemeContext value={scheme}>
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: COLORS[scheme].canvas }}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        <OverlayHost topmost={<ToastHost />}>
          <View style={{ flex: 1, paddingTop: top, paddingLeft: left, paddingRight: right }}>{children}</View>
          <DialogHost />
        </OverlayHost>
      </GestureHandlerRootView>
    </SchemeContext>
  );
}
