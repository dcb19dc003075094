import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '../theme/ThemeProvider';

const Stack = createNativeStackNavigator();

/** `screens` maps route names to components. The first is the initial route. */
export function StackNavigator({ screens }) {
  const { colors, colorScheme } = useTheme();
  const isMotionReduced = useReducedMotion();
  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };

  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
      >
        {Object.entries(screens).map(([name, component]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={component.screenOptions}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
