import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';
import SheetProvider from '../components/sheet/SheetProvider';
import SnackbarProvider from '../components/SnackbarProvider';
import HomeScreen from '../screens/HomeScreen';
import MarkingScreen from '../screens/MarkingScreen';
import SessionDetailScreen from '../screens/SessionDetailScreen';
import SessionsScreen from '../screens/SessionsScreen';
import LicensesScreen from '../screens/LicensesScreen';
import SettingsScreen from '../screens/SettingsScreen';
import TagsScreen from '../screens/TagsScreen';
import ReelClipsScreen from '../screens/ReelClipsScreen';
import ReelExportScreen from '../screens/ReelExportScreen';
import ReelSessionScreen from '../screens/ReelSessionScreen';
import ReelVideoScreen from '../screens/ReelVideoScreen';
import ReelAlignScreen from '../screens/ReelAlignScreen';
import VideoMarkingScreen from '../screens/VideoMarkingScreen';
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
        <SheetProvider>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Home" component={HomeScreen} />
            <Stack.Screen name="Sessions" component={SessionsScreen} />
            <Stack.Screen
              name="Marking"
              component={MarkingScreen}
              options={{
                animation: 'slide_from_bottom',
                gestureEnabled: false,
              }}
            />
            <Stack.Screen
              name="SessionDetail"
              component={SessionDetailScreen}
            />
            <Stack.Screen name="Tags" component={TagsScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="Licenses" component={LicensesScreen} />
            <Stack.Screen
              name="ReelClips"
              component={ReelClipsScreen}
              // From iOS 26 the back swipe starts anywhere, and would compete with trimming and cropping.
              options={{ fullScreenGestureEnabled: false }}
            />
            <Stack.Screen name="ReelExport" component={ReelExportScreen} />
            <Stack.Screen name="ReelSession" component={ReelSessionScreen} />
            <Stack.Screen name="ReelVideo" component={ReelVideoScreen} />
            <Stack.Screen name="ReelAlign" component={ReelAlignScreen} />
            <Stack.Screen name="VideoMarking" component={VideoMarkingScreen} />
          </Stack.Navigator>
        </SheetProvider>
      </SnackbarProvider>
    </NavigationContainer>
  );
}
