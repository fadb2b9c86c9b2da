import {sql} from 'kysely';

import type {Database} from '../../server/src/db';
import type {MapClass} from '../map/tileSchema';

interface TileAddress {
  z: number;
  x: number;
  y: number;
}

/** The zoom at which each class first appears. */
const MIN_ZOOMS: Record<MapClass, number> = {
  water: 0,
  main_street: 0,
  park: 10,
  railway: 11,
  street: 12,
  lane: 13,
  plaza: 13,
  building: 13,
  path: 14,
  steps: 14,
};

/** An area gets a label from about 24 × 24 px of a 512 px tile. */
const MIN_LABELLED_TILE_FRACTION = (24 / 512) ** 2;

const MAP_CLASS = sql`
  case
    when kind <> 'street' then kind
    when ST_Dimension(geometry) = 2 then 'plaza'
    when subkind ~ '^(motorway|trunk|primary|secondary)$' then 'main_street'
    when subkind ~ '^(tertiary|residential|unclassified|road|busway)$|_link$' then 'street'
    when subkind ~ '^(living_street|pedestrian|service)$' then 'lane'
    when subkind ~ '^(footway|path|cycleway|bridleway|track)$' then 'path'
    when subkind = 'steps' then 'steps'
  end`;

/**
 * Returns a Mapbox vector tile with two layers: `outlines`, and `labels`, which
 * has one point for each named area that is large enough.
 */
export async function getTile(
  database: Database,
  {z, x, y}: TileAddress,
): Promise<Buffer> {
  const envelope = sql`ST_TileEnvelope(${z}, ${x}, ${y})`;
  // The margin matches ST_AsMVTGeom's default buffer.
  const bufferedEnvelope = sql`ST_TileEnvelope(${z}, ${x}, ${y}, margin => 256.0 / 4096)`;

  const {rows} = await sql<{tile: Buffer}>`
    with features as (
      select class, name_zh, name_en, ST_Transform(geometry, 3857) as geometry
      from outlines, lateral (select ${MAP_CLASS} as class) as classified
      where geometry && ST_Transform(${bufferedEnvelope}, 4326)
        and (${JSON.stringify(MIN_ZOOMS)}::jsonb ->> class)::int <= ${z}
    ), outline_layer as (
      select class, name_zh, name_en, ST_AsMVTGeom(geometry, ${envelope}) as geometry
      from features
    ), label_layer as (
      select class, name_zh, name_en,
        ST_AsMVTGeom(ST_Centroid(geometry), ${envelope}, buffer => 0) as geometry
      from features
      where name_en is not null
        and ST_Area(geometry) > ST_Area(${envelope}) * ${MIN_LABELLED_TILE_FRACTION}
      order by ST_Area(features.geometry) desc
    )
    select (select ST_AsMVT(outline_layer, 'outlines') from outline_layer)
      || (select ST_AsMVT(label_layer, 'labels') from label_layer) as tile
  `.execute(database);
  return rows[0].tile;
}
