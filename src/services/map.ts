import type {
  Bounds,
  Coordinate,
  Language,
  LatLon,
  MapDatum,
} from '@evenway/contract';

import type {MarkerImage} from '@/constant/markerImages';

export interface MapMarker extends LatLon {
  id: string;
  /** Drawn centred on the position. Later markers cover earlier ones. */
  image: MarkerImage;
  title: string;
}

export interface MapRouteLine {
  id: string;
  geometry: Coordinate[];
  isSelected: boolean;
}

export interface MapRing {
  centre: LatLon;
  radiusM: number;
}

/** `zoom` is on the scale of 256 px tiles, as in Google Maps. */
export type MapCamera =
  {bounds: Bounds} | {centre: LatLon; zoom: number; bearing?: number};

export interface MapViewport {
  /** The centre of the area inside `padding`. */
  centre: LatLon;
  bounds: Bounds;
  zoom: number;
  /** False when a change of `camera` caused the movement. */
  isUserGesture: boolean;
}

/** The heights, in px, of the overlays that cover the map. */
export interface MapPadding {
  top: number;
  bottom: number;
}

/** A map that fills its parent. All positions, in and out, are WGS-84. */
export interface MapViewProps {
  datum: MapDatum;
  language: Language;
  colorScheme: 'light' | 'dark';
  /** The map moves whenever the identity of this object changes. */
  camera: MapCamera;
  /** False when the user prefers reduced motion. */
  isAnimated: boolean;
  padding: MapPadding;
  markers: readonly MapMarker[];
  routeLines?: readonly MapRouteLine[];
  ring?: MapRing;
  userPosition?: LatLon;
  draggablePin?: LatLon;
  onPress?: (point: LatLon) => void;
  onMarkerPress?: (markerId: string) => void;
  onRouteLinePress?: (routeLineId: string) => void;
  onPinDragEnd?: (point: LatLon) => void;
  /** Called after the first layout and whenever a movement ends. */
  onViewportChange?: (viewport: MapViewport) => void;
  /** Called when there is no API key or map service, or tiles do not load. */
  onLoadError: () => void;
}
