import type { ReactNode } from 'react';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import { Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useCSSVariable, useUniwind } from 'uniwind';
import { KeyboardProvider } from '@/components/ui/keyboard';
import { ToastHost } from '@/components/ui/toast';
import { queryClient } from '@/lib/queries';
import { useSignedInUser } from '@/lib/session';
import { applyTheme } from '@/lib/theme';
import '@/lib/i18n';

applyTheme();
void SplashScreen.preventAutoHideAsync();

export function RootLayout(): ReactNode {
  const isSignedIn = useSignedInUser(userId => userId !== null);
  const [fontsLoaded, fontError] = useFonts({ Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold, ...Ionicons.font });
  const dark = useUniwind().theme === 'dark';
  const background = String(useCSSVariable('--color-page'));
  const theme = useMemo(() => ({ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background } }), [dark, background]);

  // A browser redraws text when its font arrives; a phone does not.
  if (Platform.OS !== 'web' && !fontsLoaded && !fontError)
    return null;
  return (
    <GestureHandlerRootView onLayout={() => SplashScreen.hide()}>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <ThemeProvider value={theme}>
            <StatusBar style={dark ? 'light' : 'dark'} />
            <Stack screenOptions={{ headerShown: false }}>
              <Stack.Protected guard={isSignedIn}><Stack.Screen name="(planner)" /></Stack.Protected>
              <Stack.Protected guard={!isSignedIn}><Stack.Screen name="welcome" /></Stack.Protected>
            </Stack>
            <ToastHost over="screen" />
          </ThemeProvider>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
