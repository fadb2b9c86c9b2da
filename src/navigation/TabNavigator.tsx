import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';

import ResumeTripSheet from '@/modals/ResumeTripSheet';
import MapScreen from '@/screens/MapScreen';
import MeScreen from '@/screens/MeScreen';
import NearbyScreen from '@/screens/NearbyScreen';
import SavedScreen from '@/screens/SavedScreen';

import type {TabParams} from './params';
import {renderScreenBoundary} from './renderScreenBoundary';
import TabBar from './TabBar';

const Tabs = createBottomTabNavigator<TabParams>();

export default function TabNavigator() {
  return (
    <>
      <Tabs.Navigator
        screenOptions={{headerShown: false}}
        screenLayout={renderScreenBoundary}
        tabBar={props => <TabBar {...props} />}>
        <Tabs.Screen name="Map" component={MapScreen} />
        <Tabs.Screen name="Nearby" component={NearbyScreen} />
        <Tabs.Screen name="Saved" component={SavedScreen} />
        <Tabs.Screen name="Me" component={MeScreen} />
      </Tabs.Navigator>
      <ResumeTripSheet />
    </>
  );
}
