import type {Facility, LatLon, Place, TravelMode} from '@evenway/contract';
import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

import type {Trip} from '@/models/trip';
import type {Waypoint} from '@/models/waypoint';

export type TabParams = {
  Map: undefined;
  Nearby: undefined;
  Saved: undefined;
  Me: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Search: {startsDictation: boolean} | undefined;
  PlacePicker: {title: string; allowsMyLocation: boolean};
  FacilityDetail: {facility: Facility};
  PlaceDetail: {place: Place};
  PhotoViewer: {uris: string[]; initialIndex: number};
  RouteSetup: {destination: Waypoint; origin?: Waypoint; mode?: TravelMode};
  Navigation: {trip: Trip};
  Report:
    | {kind: 'new'; position?: LatLon}
    | {kind: 'problem'; facility: Facility}
    | {kind: 'edit'; reportId: string};
  WheelchairLimits: undefined;
  About: undefined;
};

export type StackScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;
