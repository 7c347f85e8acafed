import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { screens as admin } from '../screens/admin';
import { screens as desk } from '../screens/desk';
import { screens as room } from '../screens/room';
import { screens as setup } from '../screens/setup';
import { colors, ThemeProvider } from '../theme';
import { navigationRef } from './navigationRef';
import { activity } from './signals';

const Stack = createNativeStackNavigator();

const navigationTheme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.ground },
};

const screensOf = screens =>
  Object.entries(screens).map(([name, component]) => (
    <Stack.Screen key={name} name={name} component={component} />
  ));

const forAdmins = ({ children }) => (
  <ThemeProvider audience="admin">{children}</ThemeProvider>
);

const Routes = ({ isPaired }) => (
  <NavigationContainer
    ref={navigationRef}
    theme={navigationTheme}
    documentTitle={{ enabled: false }}
    onStateChange={activity.emit}
  >
    <Stack.Navigator
      initialRouteName={isPaired ? 'RoomHome' : 'Server'}
      screenOptions={{ headerShown: false, animation: 'fade' }}
    >
      {isPaired && screensOf({ ...room, ...desk })}
      <Stack.Group screenLayout={forAdmins}>
        {screensOf(isPaired ? admin : setup)}
      </Stack.Group>
    </Stack.Navigator>
  </NavigationContainer>
);

export default Routes;
