import {type Kysely, sql} from 'kysely';

const ENTRY_COLUMNS = sql`
  id text COLLATE "C" PRIMARY KEY,
  name_zh text NOT NULL,
  name_en text NOT NULL,
  lat double precision NOT NULL,
  lon double precision NOT NULL,
  address_zh text NOT NULL,
  address_en text NOT NULL,
  last_verified text,
  element_keys text NOT NULL,
  search_text text NOT NULL
`;

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE EXTENSION IF NOT EXISTS postgis;

    CREATE TABLE city (
      name_zh text NOT NULL,
      name_en text NOT NULL,
      bounds json NOT NULL,
      centre json NOT NULL,
      map_datum text NOT NULL,
      data_date text
    );
    CREATE UNIQUE INDEX city_single_row ON city ((true));

    CREATE TABLE places (
      ${ENTRY_COLUMNS},
      sort_index integer NOT NULL UNIQUE,
      service_type text NOT NULL,
      entrance_access text NOT NULL,
      toilet_access text NOT NULL,
      parking_access text NOT NULL,
      entrances json
    );

    CREATE TABLE facilities (
      ${ENTRY_COLUMNS},
      category text NOT NULL,
      status text NOT NULL,
      attributes json NOT NULL
    );

    CREATE TABLE buildings (
      id text COLLATE "C" PRIMARY KEY,
      rings json NOT NULL,
      entrances json NOT NULL
    );

    CREATE TABLE graph_chunks (
      chunk_index integer PRIMARY KEY,
      buffer_index integer NOT NULL,
      byte_offset integer NOT NULL,
      bytes bytea NOT NULL
    );
    -- EXTERNAL disables compression, which would slow both import and start-up.
    ALTER TABLE graph_chunks ALTER bytes SET STORAGE EXTERNAL;

    CREATE TABLE outlines (
      kind text NOT NULL,
      subkind text NOT NULL,
      name_zh text,
      name_en text,
      geometry geometry(Geometry, 4326) NOT NULL
    );
    CREATE INDEX outlines_geometry ON outlines USING gist (geometry);
  `.execute(database);
}
