import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';
import SheetProvider from '../components/sheet/SheetProvider';
import SnackbarProvider from '../components/SnackbarProvider';
import HomeScreen from '../screens/HomeScreen';
import LicensesScreen from '../screens/LicensesScreen';
import MarkingScreen from '../screens/MarkingScreen';
import ReelAlignScreen from '../screens/ReelAlignScreen';
import ReelClipsScreen from '../screens/ReelClipsScreen';
import ReelExportScreen from '../screens/ReelExportScreen';
import ReelSessionScreen from '../screens/ReelSessionScreen';
import ReelVideoScreen from '../screens/ReelVideoScreen';
import SessionDetailScreen from '../screens/SessionDetailScreen';
import SessionsScreen from '../screens/SessionsScreen';
import SettingsScreen from '../screens/SettingsScreen';
import TagsScreen from '../screens/TagsScreen';
import VideoMarkingScreen from '../screens/VideoMarkingScreen';
import { useTheme } from '../theme';
import { createNavigationTheme } from './createNavigationTheme';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

const screenOptions = {
  headerShown: false,
  // From iOS 26 the back swipe starts anywhere, and would compete with scrubbing, trimming and row swipes.
  fullScreenGestureEnabled: false,
};

export default function RootNavigator(): ReactElement {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  return (
    <NavigationContainer theme={navigationTheme}>
      <SnackbarProvider>
        <SheetProvider>
          <Stack.Navigator screenOptions={screenOptions}>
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
            <Stack.Screen name="ReelSession" component={ReelSessionScreen} />
            <Stack.Screen name="ReelVideo" component={ReelVideoScreen} />
            <Stack.Screen name="VideoMarking" component={VideoMarkingScreen} />
            <Stack.Screen name="ReelAlign" component={ReelAlignScreen} />
            <Stack.Screen name="ReelClips" component={ReelClipsScreen} />
            <Stack.Screen name="ReelExport" component={ReelExportScreen} />
          </Stack.Navigator>
        </SheetProvider>
      </SnackbarProvider>
    </NavigationContainer>
  );
}
