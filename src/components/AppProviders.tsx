import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ServicesContext } from '../context/ServicesContext';
import { createQueryClient } from '../hooks/createQueryClient';
import { i18n } from '../i18n';
import type { Services } from '../services/Services';
import { ThemeContext, useSystemTheme } from '../theme';
import ErrorBoundary from './ErrorBoundary';

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

export default function AppProviders({
  services,
  children,
}: AppProvidersProps): ReactElement {
  const [queryClient] = useState(() => createQueryClient(services.database));
  const theme = useSystemTheme();
  return (
    <GestureHandlerRootView style={styles.root}>
      <I18nextProvider i18n={i18n}>
        <ServicesContext value={services}>
          <QueryClientProvider client={queryClient}>
            <ThemeContext value={theme}>
              <ErrorBoundary>{children}</ErrorBoundary>
            </ThemeContext>
          </QueryClientProvider>
        </ServicesContext>
      </I18nextProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
