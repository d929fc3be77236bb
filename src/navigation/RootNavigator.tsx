import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';
import SnackbarProvider from '../components/SnackbarProvider';
import HomeScreen from '../screens/HomeScreen';
import ReelExportScreen from '../screens/ReelExportScreen';
import { useTheme } from '../theme';
import { createNavigationTheme } from './createNavigationTheme';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

export default function RootNavigator(): ReactElement {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  return (
    <NavigationContainer theme={navigationTheme}>
      <SnackbarProvider>
        <BottomSheetModalProvider>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Home" component={HomeScreen} />
            <Stack.Screen name="ReelExport" component={ReelExportScreen} />
          </Stack.Navigator>
        </BottomSheetModalProvider>
      </SnackbarProvider>
    </NavigationContainer>
  );
}
