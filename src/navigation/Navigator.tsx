import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo} from 'react';
import {useReducedMotion} from 'react-native-reanimated';

import {useTheme} from '@/hooks/useTheme';
import AboutScreen from '@/screens/AboutScreen';
import FacilityDetailScreen from '@/screens/FacilityDetailScreen';
import NavigationScreen from '@/screens/NavigationScreen';
import PhotoViewerScreen from '@/screens/PhotoViewerScreen';
import PlaceDetailScreen from '@/screens/PlaceDetailScreen';
import PlacePickerScreen from '@/screens/PlacePickerScreen';
import ReportScreen from '@/screens/ReportScreen';
import RouteSetupScreen from '@/screens/RouteSetupScreen';
import SearchScreen from '@/screens/SearchScreen';
import WheelchairLimitsScreen from '@/screens/WheelchairLimitsScreen';

import type {StackParams} from './params';
import {renderScreenBoundary} from './renderScreenBoundary';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();

export default function Navigator() {
  const {name, palette} = useTheme();
  const animation = useReducedMotion() ? 'none' : 'default';
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: name !== 'light',
      colors: {
        primary: palette.brand,
        background: palette.surface,
        card: palette.surface,
        text: palette.content,
        border: palette.divider,
        notification: palette.negative,
      },
    }),
    [name, palette],
  );

  return (
    <NavigationContainer theme={theme} documentTitle={{enabled: false}}>
      <Stack.Navigator
        screenOptions={{headerShown: false, animation}}
        screenLayout={renderScreenBoundary}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Search" component={SearchScreen} />
        <Stack.Screen name="PlacePicker" component={PlacePickerScreen} />
        <Stack.Screen name="FacilityDetail" component={FacilityDetailScreen} />
        <Stack.Screen name="PlaceDetail" component={PlaceDetailScreen} />
        <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
        <Stack.Screen name="RouteSetup" component={RouteSetupScreen} />
        <Stack.Screen name="Navigation" component={NavigationScreen} />
        <Stack.Screen name="Report" component={ReportScreen} />
        <Stack.Screen
          name="WheelchairLimits"
          component={WheelchairLimitsScreen}
        />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
