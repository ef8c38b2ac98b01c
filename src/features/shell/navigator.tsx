import { QueryClientProvider } from '@tanstack/react-query';
import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLive } from '@/services/live';
import { useServices } from '@/services/services';
import { silenceAlarm } from '@/services/timer/alarm';
import { ConfirmHost } from '@/ui/confirm';
import { GestureRoot } from '@/ui/gesture-root';
import { OverlayHost } from '@/ui/overlay';
import { useColors, useScheme } from '@/ui/theme';
import { Toaster } from '@/ui/toaster';
import { AlarmBar } from './alarm-bar';
import { useLanguage } from './use-language';

/** From iOS 26 a swipe anywhere goes back, and a sliding finger on a life panel is such a swipe. */
const TABLE_SCREEN = {
  gestureEnabled: false,
  fullScreenGestureEnabled: false,
  autoHideHomeIndicator: true,
  animation: 'fade',
} as const;

export function Navigator(): ReactNode {
  const services = useServices();
  const colors = useColors();
  const base = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  useLanguage(useLive((state) => state.settings.language));

  /** Sees every touch in the app, and takes none. */
  function noticeTouch(): boolean {
    silenceAlarm(services);
    return false;
  }

  return (
    <QueryClientProvider client={services.queries}>
      <ThemeProvider value={{ ...base, colors: { ...base.colors, background: colors.ground } }}>
        <GestureRoot>
          <StatusBar style="auto" />
          <View style={styles.fill} onStartShouldSetResponderCapture={noticeTouch}>
            <OverlayHost>
              <Stack screenOptions={{ headerShown: false }}>
                <Stack.Screen name="(tabs)" />
                <Stack.Screen name="match" options={TABLE_SCREEN} />
                <Stack.Screen name="quick" options={TABLE_SCREEN} />
              </Stack>
            </OverlayHost>
            <ConfirmHost />
            <AlarmBar />
          </View>
          <Toaster />
        </GestureRoot>
      </ThemeProvider>
    </QueryClientProvider>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
