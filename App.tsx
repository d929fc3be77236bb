import type { ReactElement } from 'react';
import { StatusBar } from 'react-native';
import AppProviders from './src/components/AppProviders';
import StartupGate from './src/components/StartupGate';
import RootNavigator from './src/navigation/RootNavigator';
import type { Services } from './src/services/Services';
import { useSystemTheme } from './src/theme';

/** The entry point supplies `services` and the safe area context. */
export default function App({
  services,
}: {
  services: Services;
}): ReactElement {
  const { isDark } = useSystemTheme();
  return (
    <AppProviders services={services}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <StartupGate>
        <RootNavigator />
      </StartupGate>
    </AppProviders>
  );
}
