import type {FacilityCategory, PlaceType} from '@evenway/contract';
import {mdiAlert, mdiFlagVariant, mdiMapMarker} from '@mdi/js';

import {FACILITY_SYMBOLS, type MapSymbol, PLACE_SYMBOLS} from './symbols';
import {FONT_FAMILY, PALETTES} from './theme';

/** The counts of hidden pins that have a badge. From 10, a badge means "at least". */
export const CLUSTER_COUNTS = [
  1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 20, 50, 100,
] as const;

type SymbolName = FacilityCategory | PlaceType;

export type MarkerImage =
  | SymbolName
  | `${SymbolName}_selected`
  | `${FacilityCategory}_closed`
  | `cluster_${(typeof CLUSTER_COUNTS)[number]}`
  | 'origin'
  | 'destination'
  | 'searched_place'
  | 'warning'
  | 'draggable_pin'
  | 'user';

interface MarkerArtwork {
  /** Width and height in px. */
  size: number;
  svg: string;
  /** The children of `svg`, for use in other artwork. */
  elements: string;
}

const {surface: WHITE, brand, content, negative} = PALETTES.light;
const USER_COLOR = '#1A73E8';
const DOT_SIZE = 26;
const PIN_SIZE = 38;
const SELECTED_PIN_SIZE = 52;
const CLUSTER_BADGE_CANVAS_SIZE = 50;

function createArtwork(size: number, elements: string): MarkerArtwork {
  return {
    size,
    elements,
    svg: `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 ${size} ${size}">${elements}</svg>`,
  };
}

function drawDisc(size: number, color: string, overlay = ''): MarkerArtwork {
  const centre = size / 2;
  const circle = `circle cx="${centre}" cy="${centre}"`;
  return createArtwork(
    size,
    `<${circle} r="${centre}" fill="${content}" fill-opacity="0.2"/>` +
      `<${circle} r="${centre - 2.5}" fill="${color}" stroke="${WHITE}" stroke-width="2.5"/>` +
      overlay,
  );
}

function drawPin(size: number, symbol: MapSymbol, overlay = ''): MarkerArtwork {
  const iconSize = size * 0.54;
  const offset = (size - iconSize) / 2;
  const transform = `translate(${offset} ${offset}) scale(${iconSize / 24})`;
  return drawDisc(
    size,
    symbol.color,
    `<path d="${symbol.icon}" fill="${WHITE}" transform="${transform}"/>${overlay}`,
  );
}

/** Grey with a no-entry badge, so that colour is not the only signal. */
function drawClosedPin({icon}: MapSymbol): MarkerArtwork {
  return drawPin(
    PIN_SIZE,
    {icon, color: PALETTES.light['content-muted']},
    `<circle cx="30" cy="8" r="7" fill="${negative}" stroke="${WHITE}" stroke-width="1.5"/>` +
      `<rect x="26" y="6.8" width="8" height="2.4" fill="${WHITE}"/>`,
  );
}

/** A badge for the corner of a pin that hides `count` others. */
function drawCluster(count: number): MarkerArtwork {
  const label = `+${count}`;
  const width = 9 + label.length * 7;
  const left = CLUSTER_BADGE_CANVAS_SIZE - width - 1;
  return createArtwork(
    CLUSTER_BADGE_CANVAS_SIZE,
    `<rect x="${left}" y="1" width="${width}" height="17" rx="8.5" fill="${content}" stroke="${WHITE}" stroke-width="1.5"/>` +
      `<text x="${left + width / 2}" y="13.7" text-anchor="middle" fill="${WHITE}" ` +
      `font-family="${FONT_FAMILY}, sans-serif" font-size="12" font-weight="700">${label}</text>`,
  );
}

/** A pin on a stem, so that a facility's pin at the same position cannot hide it. */
function drawRaisedPin(symbol: MapSymbol): MarkerArtwork {
  const size = 104;
  const centre = size / 2;
  return createArtwork(
    size,
    `<path d="M${centre - 9} ${PIN_SIZE - 6}h18L${centre} ${centre}z" fill="${symbol.color}"/>` +
      `<g transform="translate(${centre - PIN_SIZE / 2} 0)">${drawPin(PIN_SIZE, symbol).elements}</g>`,
  );
}

/** The artwork that every map draws. The phone's map uses PNG renderings of it. */
export const MARKER_ARTWORK = Object.fromEntries([
  ...Object.entries({...FACILITY_SYMBOLS, ...PLACE_SYMBOLS}).flatMap(
    ([name, symbol]) => [
      [name, drawPin(PIN_SIZE, symbol)],
      [`${name}_selected`, drawPin(SELECTED_PIN_SIZE, symbol)],
    ],
  ),
  ...Object.entries(FACILITY_SYMBOLS).map(([name, symbol]) => [
    `${name}_closed`,
    drawClosedPin(symbol),
  ]),
  ...CLUSTER_COUNTS.map(count => [`cluster_${count}`, drawCluster(count)]),
  ['origin', drawDisc(DOT_SIZE, content)],
  ['user', drawDisc(DOT_SIZE, USER_COLOR)],
  ['destination', drawPin(44, {color: content, icon: mdiFlagVariant})],
  ['searched_place', drawRaisedPin({color: content, icon: mdiFlagVariant})],
  ['warning', drawPin(PIN_SIZE, {color: negative, icon: mdiAlert})],
  [
    'draggable_pin',
    drawPin(SELECTED_PIN_SIZE, {color: brand, icon: mdiMapMarker}),
  ],
]) as Record<MarkerImage, MarkerArtwork>;
