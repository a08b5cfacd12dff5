import {observer} from 'mobx-react-lite';
import {StatusBar} from 'react-native';
import {
  SafeAreaProvider,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import styled, {useTheme} from 'styled-components/native';
import {useStore, useSurfaceId} from '../components/context';
import {DialogHost} from '../components/dialog_host';
import {Toast} from '../components/toast';
import {useKeyboardInset} from '../components/use_keyboard_inset';
import {Startup} from './Startup';
import {MainStack} from './stacks/MainStack';

// Above the Manager's New Note button.
const TOAST_BOTTOM = 88;

// Edge-to-edge, Android no longer resizes the Activity for the keyboard.
const KeyboardArea = styled.View`
  flex: 1;
  margin-bottom: ${({$inset}) => $inset}px;
`;

const Layer = styled.View`
  flex: 1;
`;

const AppContent = observer(function AppContent() {
  const {isNight} = useTheme();
  const {dialogs, isReady} = useStore();
  const insets = useSafeAreaInsets();
  const keyboardInset = useKeyboardInset();
  const hasDialog = dialogs.surfaceId === useSurfaceId();
  return (
    <KeyboardArea $inset={keyboardInset}>
      <StatusBar barStyle={isNight ? 'light-content' : 'dark-content'} />
      <Layer aria-hidden={hasDialog}>
        {isReady ? <MainStack /> : <Startup />}
      </Layer>
      <DialogHost />
      <Toast bottom={insets.bottom + TOAST_BOTTOM} />
    </KeyboardArea>
  );
});

/** The root of the Activity's surface. */
export function App() {
  return (
    <SafeAreaProvider>
      <AppContent />
    </SafeAreaProvider>
  );
}
