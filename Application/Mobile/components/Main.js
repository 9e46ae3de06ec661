import {DarkTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {colors} from '../constants/theme';
import {useSettings} from '../tools/settingsStore';
import {SCREENS} from './Main/screens';
import Tabs from './Main/Tabs';
import Welcome from './Welcome';

const Stack = createNativeStackNavigator();

// iOS 26 would take a drag to the right anywhere, on a box or a timeline too, for a swipe back.
const SCREEN_OPTIONS = {headerShown: false, fullScreenGestureEnabled: false};

const theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.ground,
    card: colors.card,
    border: colors.border,
  },
};

export default function Main() {
  const consented = useSettings(settings => settings.consentedAt !== null);
  return (
    <NavigationContainer theme={theme} documentTitle={{enabled: false}}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {consented ? (
          <Stack.Screen name="Tabs" component={Tabs} />
        ) : (
          <Stack.Screen name="Welcome" component={Welcome} />
        )}
        {Object.entries(SCREENS).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
