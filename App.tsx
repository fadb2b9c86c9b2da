import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {useState} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {RootSiblingParent} from 'react-native-root-siblings';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import AppTheme from '@/components/AppTheme';
import Navigator from '@/navigation/Navigator';
import type {Services} from '@/services';
import ServicesProvider from '@/ServicesProvider';

import './global.css';

export default function App({services}: {services: Services}) {
  const [queryClient] = useState(() => new QueryClient());

  return (
    <ServicesProvider services={services}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <AppTheme>
              <RootSiblingParent>
                <Navigator />
              </RootSiblingParent>
            </AppTheme>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </ServicesProvider>
  );
}
