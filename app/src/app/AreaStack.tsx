import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import { colours } from '#app/theme/index.ts';
import type { Area, Routes } from './routes.ts';

const Stack = createNativeStackNavigator();

const THEME = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colours.accent,
    background: colours.page,
    border: colours.divider,
  },
};

// From iOS 26 a swipe anywhere goes back by default, which would compete with sliders and photos.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

interface Props {
  areas: Area[];
  first: keyof Routes;
}

export function AreaStack({ areas, first }: Props) {
  return (
    <NavigationContainer theme={THEME} documentTitle={{ enabled: false }}>
      <Stack.Navigator initialRouteName={first} screenOptions={SCREEN_OPTIONS}>
        {areas
          .flatMap(({ screens }) => Object.entries(screens))
          .map(([name, screen]) => (
            <Stack.Screen key={name} name={name} component={screen as ComponentType} />
          ))}
      </Stack.Navigator>
      {areas.map(({ Upkeep }, index) => Upkeep && <Upkeep key={index} />)}
    </NavigationContainer>
  );
}
