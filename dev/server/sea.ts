import type {Geometry} from 'geojson';
import {sql} from 'kysely';

import type {Database} from '../../server/src/db';

/** How far the sea extends beyond the coastline's bounding box. */
const FRAME_MARGIN_DEGREES = 0.3;
/** About 10 cm. */
const SAMPLE_OFFSET_DEGREES = 1e-6;

/**
 * Returns the sea as GeoJSON. OpenStreetMap maps only the coastline, with the
 * water on its right, and an extract cuts that line short. So its loose ends are
 * extended to a frame, and each resulting face is classified by a vote of points
 * sampled on both sides of the line.
 */
export async function getSea(database: Database): Promise<Geometry> {
  const {rows} = await sql<{geometry: Geometry}>`
    with coastlines as (
      select (ST_Dump(ST_LineMerge(ST_CollectionExtract(ST_Collect(geometry), 2)))).geom as line
      from outlines where kind = 'coastline'
    ), frame as (
      select ST_Boundary(ST_Expand(ST_Collect(line), ${FRAME_MARGIN_DEGREES}::float)) as line
      from coastlines
    ), edges as (
      select line from coastlines
      union all select line from frame
      union all
      select ST_ShortestLine(loose_end.geom, ST_Boundary(ST_Expand(frame.line, 1)))
      from frame, coastlines, ST_Dump(ST_Boundary(coastlines.line)) as loose_end
    ), faces as (
      select path, geom
      from ST_Dump((select ST_Polygonize(array[ST_Union(line)]) from edges))
    ), segments as (
      select ST_Centroid(geom) as midpoint,
        ST_Azimuth(ST_StartPoint(geom), ST_EndPoint(geom)) as azimuth
      from outlines, ST_DumpSegments(geometry) where kind = 'coastline'
    ), samples as materialized (
      select side, ST_Translate(
        midpoint,
        side * cos(azimuth) * ${SAMPLE_OFFSET_DEGREES},
        -side * sin(azimuth) * ${SAMPLE_OFFSET_DEGREES}
      ) as point
      from segments, unnest(array[1, -1]) as side
    )
    select ST_AsGeoJSON(geom, 6)::json as geometry from faces
    where (select sum(side) from samples where ST_Contains(geom, point)) > 0
  `.execute(database);
  return {
    type: 'GeometryCollection',
    geometries: rows.map(row => row.geometry),
  };
}
