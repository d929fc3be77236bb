import { NavigationContainer } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import App from '../App';
import AppProviders from '../src/components/AppProviders';
import SheetProvider from '../src/components/sheet/SheetProvider';
import SnackbarProvider from '../src/components/SnackbarProvider';
import type { Services } from '../src/services/Services';

const initialMetrics = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

/** Renders the whole app, and waits for Home. */
export async function renderApp(services: Services): Promise<void> {
  await render(
    <SafeAreaProvider initialMetrics={initialMetrics}>
      <App services={services} />
    </SafeAreaProvider>,
  );
  await screen.findByText('New Highlight Reel');
}

/** Renders one component with the app's providers, and no navigator. */
export async function renderWithProviders(
  element: ReactElement,
  services: Services,
): Promise<void> {
  await render(
    <SafeAreaProvider initialMetrics={initialMetrics}>
      <AppProviders services={services}>
        <NavigationContainer>
          <SnackbarProvider>
            <SheetProvider>{element}</SheetProvider>
          </SnackbarProvider>
        </NavigationContainer>
      </AppProviders>
    </SafeAreaProvider>,
  );
}
