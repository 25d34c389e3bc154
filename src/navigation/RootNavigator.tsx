import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { AboutScreen } from '../screens/About/AboutScreen';
import { CaptureScreen } from '../screens/Capture/CaptureScreen';
import { EditPositionScreen } from '../screens/EditPosition/EditPositionScreen';
import { FixMoveScreen } from '../screens/FixMove/FixMoveScreen';
import { GameInfoScreen } from '../screens/GameInfo/GameInfoScreen';
import { LibraryScreen } from '../screens/Library/LibraryScreen';
import { LiveRecordingScreen } from '../screens/LiveRecording/LiveRecordingScreen';
import { LivePlayersScreen } from '../screens/LiveSetup/LivePlayersScreen';
import { LiveSetupScreen } from '../screens/LiveSetup/LiveSetupScreen';
import { RecordDetailScreen } from '../screens/RecordDetail/RecordDetailScreen';
import { ReviewScreen } from '../screens/Review/ReviewScreen';
import { ScoringScreen } from '../screens/Scoring/ScoringScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { SolutionScreen } from '../screens/Solution/SolutionScreen';
import { StoreScreen } from '../screens/Store/StoreScreen';
import { useAppearance } from '../theme';
import type { RouteParams } from './routes';

const Stack = createNativeStackNavigator<RouteParams>();

const SCREEN_OPTIONS = {
  headerShown: false,
  // From iOS 26 a swipe anywhere goes back, which competes with dragging a handle or the slider.
  fullScreenGestureEnabled: false,
};

export function RootNavigator(): ReactElement {
  const theme = useAppearance() === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Library" component={LibraryScreen} />
        <Stack.Screen name="RecordDetail" component={RecordDetailScreen} />
        <Stack.Screen name="Scoring" component={ScoringScreen} />
        <Stack.Screen name="Store" component={StoreScreen} />
        <Stack.Screen name="GameInfo" component={GameInfoScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Capture" component={CaptureScreen} />
        <Stack.Screen name="Review" component={ReviewScreen} />
        <Stack.Screen name="EditPosition" component={EditPositionScreen} />
        <Stack.Screen name="Solution" component={SolutionScreen} />
        <Stack.Screen name="LiveSetup" component={LiveSetupScreen} />
        <Stack.Screen name="LivePlayers" component={LivePlayersScreen} />
        <Stack.Screen name="LiveRecording" component={LiveRecordingScreen} />
        <Stack.Screen name="FixMove" component={FixMoveScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
