import {sql} from 'kysely';

import type {Database} from '../../db';
import {executeStatements} from '../../db/overlap';
import {mapBatches} from '../../mapBatches';
import type {OsmGeometry} from '../osm/elements';
import {readLines} from '../osm/shapes';
import type {Outline} from './collector';
import {WkbWriter} from './WkbWriter';

const BATCH_OUTLINE_COUNT = 2000;

/** Sends the geometries of `outlines` as one binary parameter. Each row has the offset and length of its own. */
function createInsertStatement(outlines: Outline[], geometry: OsmGeometry) {
  const writer = new WkbWriter();
  const rows = [];
  for (const {kind, subkind, name, wayIds, canBeArea} of outlines) {
    const shape = readLines(wayIds, canBeArea, geometry);
    // An area whose rings the extract cuts open cannot be drawn.
    if (shape.lines.length > 0 && (shape.type === 'area' || !canBeArea)) {
      const byteOffset = writer.byteCount;
      writer.writeShape(shape);
      const byteCount = writer.byteCount - byteOffset;
      rows.push({
        kind,
        subkind,
        zh: name?.display.zh,
        en: name?.display.en,
        byteOffset,
        byteCount,
      });
    }
  }
  return sql`
    INSERT INTO staged_outlines (kind, subkind, name_zh, name_en, geometry)
    SELECT kind, subkind, zh, en, ST_GeomFromWKB(substr(${writer.getBytes()}::bytea, "byteOffset" + 1, "byteCount"), 4326)
    FROM json_to_recordset(${JSON.stringify(rows)})
      AS (kind text, subkind text, zh text, en text, "byteOffset" integer, "byteCount" integer)
  `;
}

/**
 * Writes `outlines` to a new table, which is indexed faster than the old one is
 * updated. Readers then wait only for `swapOutlines`.
 */
export async function stageOutlines(
  transaction: Database,
  outlines: readonly Outline[],
  geometry: OsmGeometry,
): Promise<void> {
  await sql`CREATE TABLE staged_outlines (LIKE outlines)`.execute(transaction);
  await executeStatements(
    transaction,
    mapBatches(outlines, BATCH_OUTLINE_COUNT, batch =>
      createInsertStatement(batch, geometry),
    ),
  );
}

export async function indexStagedOutlines(
  transaction: Database,
): Promise<void> {
  await sql`CREATE INDEX staged_outlines_geometry ON staged_outlines USING gist (geometry)`.execute(
    transaction,
  );
}

export async function swapOutlines(transaction: Database): Promise<void> {
  await sql`
    DROP TABLE outlines;
    ALTER TABLE staged_outlines RENAME TO outlines;
    ALTER INDEX staged_outlines_geometry RENAME TO outlines_geometry
  `.execute(transaction);
}
