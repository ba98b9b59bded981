import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { DialogProvider } from '@/components/feedback/DialogProvider';
import { showToast, ToastHost } from '@/components/feedback/ToastHost';
import { AppModelContext } from '@/hooks/appContext';
import type { Services } from '@/services/services';
import { createAppModel } from '@/store/appModel';
import { ThemeProvider } from '@/theme/ThemeProvider';

import { ErrorBoundary } from './ErrorBoundary';
import { RootScreen } from './RootScreen';

export function App({ services }: { services: Services }) {
  const [model] = useState(() => createAppModel(services, showToast));
  const appearance = useStore(model.stores.preferenceStore, (state) => state.appearance);
  const isLoaded = useStore(model.stores.preferenceStore, (state) => state.isLoaded);

  useEffect(() => model.startModel(), [model]);

  // The splash screen stays until the stored appearance is known, so the wrong theme never shows.
  useEffect(() => {
    if (isLoaded) services.device.hideSplashScreen();
  }, [isLoaded, services]);
  if (!isLoaded) return null;

  return (
    <AppModelContext value={model}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <ThemeProvider appearance={appearance}>
            <ErrorBoundary>
              <DialogProvider>
                <RootScreen />
              </DialogProvider>
            </ErrorBoundary>
            <ToastHost />
          </ThemeProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </AppModelContext>
  );
}
