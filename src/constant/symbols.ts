import type {FacilityCategory, PlaceType, TravelMode} from '@evenway/contract';
import {
  mdiBank,
  mdiBenchBack,
  mdiBus,
  mdiCar,
  mdiDoorOpen,
  mdiDotsGrid,
  mdiElevatorPassenger,
  mdiHospitalBox,
  mdiHumanMaleFemale,
  mdiHumanWhiteCane,
  mdiMapMarker,
  mdiPanoramaVariantOutline,
  mdiParking,
  mdiShopping,
  mdiSilverwareForkKnife,
  mdiSlopeUphill,
  mdiTree,
  mdiVolumeHigh,
  mdiWheelchairAccessibility,
} from '@mdi/js';

export interface MapSymbol {
  /** A background on which white has a contrast of at least 4.5:1. */
  color: string;
  /** SVG path data in a 24 × 24 box. */
  icon: string;
}

export const FACILITY_SYMBOLS: Record<FacilityCategory, MapSymbol> = {
  accessible_toilet: {color: '#1663C7', icon: mdiHumanMaleFemale},
  lift: {color: '#7440C2', icon: mdiElevatorPassenger},
  ramp: {color: '#1B7F3B', icon: mdiSlopeUphill},
  accessible_entrance: {color: '#00788A', icon: mdiDoorOpen},
  accessible_parking: {color: '#27358F', icon: mdiParking},
  tactile_paving: {color: '#946400', icon: mdiDotsGrid},
  audible_signal: {color: '#C2286B', icon: mdiVolumeHigh},
  barrier_free_seat: {color: '#7C5140', icon: mdiBenchBack},
};

export const PLACE_SYMBOLS: Record<PlaceType, MapSymbol> = {
  food: {color: '#BF4A0B', icon: mdiSilverwareForkKnife},
  shopping: {color: '#A5308F', icon: mdiShopping},
  medical: {color: '#C22B2B', icon: mdiHospitalBox},
  culture: {color: '#5B47B8', icon: mdiBank},
  leisure: {color: '#3D7A1E', icon: mdiTree},
  transport: {color: '#0F64A8', icon: mdiBus},
  other: {color: '#525B66', icon: mdiMapMarker},
};

export const MODE_ICONS: Record<TravelMode, string> = {
  wheelchair: mdiWheelchairAccessibility,
  visually_impaired: mdiHumanWhiteCane,
  driving: mdiCar,
  panorama: mdiPanoramaVariantOutline,
};
