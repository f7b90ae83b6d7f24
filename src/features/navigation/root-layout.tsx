import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors, useScheme } from '@/design-system/theme';
import { useAppSelector } from '@/store/hooks';
import { selectIsSetUp } from '@/store/selectors';

/** First run covers the routes instead of replacing them, so an address that opened the app is still there afterwards. */
export function RootLayout({ firstRun, children }: { firstRun: ReactNode; children: ReactNode }): ReactNode {
  const isSetUp = useAppSelector(selectIsSetUp);
  const base = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const theme = { ...base, colors: { ...base.colors, background: useColors().canvas } };
  return (
    <ThemeProvider value={theme}>
      <Stack
        screenOptions={{ headerShown: false }}
        screenLayout={({ children: screen }) => (isSetUp ? screen : <View />)}
      />
      {isSetUp ? children : <View style={StyleSheet.absoluteFill}>{firstRun}</View>}
    </ThemeProvider>
  );
}
