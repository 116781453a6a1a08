import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { Roboto_400Regular } from '@expo-google-fonts/roboto/400Regular';
import { Roboto_500Medium } from '@expo-google-fonts/roboto/500Medium';
import { Roboto_700Bold } from '@expo-google-fonts/roboto/700Bold';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ThemeProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ServicesContext } from '@/contexts/ServicesContext';
import { AppNavigator } from '@/screens/AppNavigator';
import type { Services } from '@/services/createServices';
import { paperTheme } from '@/style/theme';

const FONTS = { Roboto_400Regular, Roboto_500Medium, Roboto_700Bold, ...MaterialIcons.font };

export function App({ starting }: { starting: Promise<Services> }) {
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const [services, setServices] = useState<Services>();
  useEffect(() => void starting.then(setServices), [starting]);

  if (!services || !(fontsLoaded || fontError)) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeProvider theme={paperTheme}>
          <QueryClientProvider client={services.queries}>
            <ServicesContext value={services}>
              <StatusBar style="dark" />
              <AppNavigator />
            </ServicesContext>
          </QueryClientProvider>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
