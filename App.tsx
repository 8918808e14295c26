import {ErrorBoundary} from 'react-error-boundary';
import {useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {PaperProvider} from 'react-native-paper';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {DialogHost} from './src/components/dialogs/DialogHost';
import {RootStack} from './src/navigation/RootStack';
import {CrashScreen} from './src/screens/start/CrashScreen';
import {StartGate} from './src/screens/start/StartGate';
import {DARK, LIGHT} from './src/theme/colors';
import {Theme} from './src/theme/Theme';

export default function App() {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <PaperProvider>
          <Theme colors={useColorScheme() === 'dark' ? DARK : LIGHT}>
            <ErrorBoundary FallbackComponent={CrashScreen}>
              <StartGate>
                <RootStack />
              </StartGate>
              <DialogHost />
            </ErrorBoundary>
          </Theme>
        </PaperProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
