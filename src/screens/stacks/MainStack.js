import {
  DefaultTheme,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {observer} from 'mobx-react-lite';
import {useEffect, useMemo, useState} from 'react';
import {useTheme} from 'styled-components/native';
import {useStore} from '../../components/context';
import {About} from '../About';
import {FirstRun} from '../FirstRun';
import {Fonts} from '../Fonts';
import {Help} from '../Help';
import {Manager} from '../Manager';
import {NoteEditor} from '../NoteEditor';
import {Permissions} from '../Permissions';
import {Settings} from '../Settings';

const Stack = createNativeStackNavigator();

function createNavigationTheme({isNight, colors}) {
  return {
    ...DefaultTheme,
    dark: isNight,
    colors: {...DefaultTheme.colors, background: colors.background},
  };
}

export const MainStack = observer(function MainStack() {
  const theme = useTheme();
  const {device, navigation, settings} = useStore();
  const containerRef = useNavigationContainerRef();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const [initialRouteName] = useState(
    settings.hasCompletedFirstRun ? 'Manager' : 'FirstRun',
  );
  const {request, routeName} = navigation;

  const reportRoute = () =>
    navigation.setRouteName(containerRef.getCurrentRoute().name);

  useEffect(() => () => navigation.setRouteName(null), [navigation]);

  useEffect(() => {
    if (!request || routeName === null) {
      return;
    }
    navigation.clearRequest();
    containerRef.dispatch(StackActions.popTo('Manager'));
    if (request.editorNoteId) {
      containerRef.dispatch(
        StackActions.push('NoteEditor', {noteId: request.editorNoteId}),
      );
    }
  }, [containerRef, navigation, request, routeName]);

  return (
    <NavigationContainer
      ref={containerRef}
      theme={navigationTheme}
      onReady={reportRoute}
      onStateChange={reportRoute}>
      <Stack.Navigator
        initialRouteName={initialRouteName}
        screenOptions={{
          headerShown: false,
          animation: device.isReduceMotionEnabled ? 'none' : 'default',
        }}>
        <Stack.Screen name="FirstRun" component={FirstRun} />
        <Stack.Screen name="Manager" component={Manager} />
        <Stack.Screen name="NoteEditor" component={NoteEditor} />
        <Stack.Screen name="Settings" component={Settings} />
        <Stack.Screen name="Fonts" component={Fonts} />
        <Stack.Screen name="Permissions" component={Permissions} />
        <Stack.Screen name="Help" component={Help} />
        <Stack.Screen name="About" component={About} />
      </Stack.Navigator>
    </NavigationContainer>
  );
});
