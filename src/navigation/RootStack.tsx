import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type NavigationState,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useEffect, useMemo, useState, type ReactElement} from 'react';
import {dismissQuestion} from '../components/dialogs/ask';
import {backButton} from '../native/backButton';
import {CalibrationScreen} from '../screens/calibration/CalibrationScreen';
import {CaptureScreen} from '../screens/capture/CaptureScreen';
import {CornersScreen} from '../screens/corners/CornersScreen';
import {CropSetupScreen} from '../screens/crop/CropSetupScreen';
import {HomeScreen} from '../screens/home/HomeScreen';
import {PhotoScreen} from '../screens/photo/PhotoScreen';
import {PreviewScreen} from '../screens/preview/PreviewScreen';
import {ResultsScreen} from '../screens/results/ResultsScreen';
import {NewSessionScreen} from '../screens/session/NewSessionScreen';
import {SessionDetailsScreen} from '../screens/session/SessionDetailsScreen';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import {StyleScreen} from '../screens/style/StyleScreen';
import {openSession} from '../services/sessions/openSession';
import {CAMERA} from '../theme/colors';
import {Theme} from '../theme/Theme';
import {useColors} from '../theme/useColors';
import type {Routes} from '../types/routes';

const Stack = createNativeStackNavigator<Routes>();

/** The swipe that goes back would take over a drag on the picture. */
const NO_BACK_SWIPE = {gestureEnabled: false};

function onBlack({children}: {children: ReactElement}) {
  return <Theme colors={CAMERA}>{children}</Theme>;
}

function sessionInView(state?: NavigationState): string | undefined {
  const params: {sessionId?: string} | undefined = state?.routes.at(-1)?.params;
  return params?.sessionId;
}

export function RootStack() {
  const {page} = useColors();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      colors: {...DefaultTheme.colors, background: page},
    }),
    [page],
  );
  const [sessionId, setSessionId] = useState<string>();
  useEffect(
    () => (sessionId ? openSession(sessionId) : undefined),
    [sessionId],
  );

  const navigation = useNavigationContainerRef();
  const handleStateChange = (state?: NavigationState) => {
    setSessionId(sessionInView(state));
    backButton.setHandler(
      navigation.canGoBack()
        ? () => dismissQuestion() || navigation.goBack()
        : null,
    );
  };

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      documentTitle={{enabled: false}}
      onStateChange={handleStateChange}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="NewSession" component={NewSessionScreen} />
        <Stack.Screen name="SessionDetails" component={SessionDetailsScreen} />
        <Stack.Screen name="Preview" component={PreviewScreen} />
        <Stack.Screen name="Photo" component={PhotoScreen} />
        <Stack.Screen name="Style" component={StyleScreen} />
        <Stack.Screen name="Results" component={ResultsScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Group screenLayout={onBlack} screenOptions={NO_BACK_SWIPE}>
          <Stack.Screen name="Calibration" component={CalibrationScreen} />
          <Stack.Screen name="CropSetup" component={CropSetupScreen} />
          <Stack.Screen name="Capture" component={CaptureScreen} />
          <Stack.Screen name="Corners" component={CornersScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
