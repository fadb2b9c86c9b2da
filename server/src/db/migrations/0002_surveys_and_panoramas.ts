import type {Kysely} from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await database.schema
    .createTable('revisions')
    .addColumn('dataset', 'text', column => column.primaryKey())
    .addColumn('revision', 'uuid', column => column.notNull())
    .execute();

  // No foreign key: an entry outlives the facilities of any one city import.
  await database.schema
    .createTable('survey_entries')
    .addColumn('id', 'text', column => column.primaryKey())
    .addColumn('fields', 'jsonb', column => column.notNull())
    .addColumn('fallback', 'jsonb', column => column.notNull())
    .execute();

  await database.schema
    .createTable('panoramas')
    .addColumn('image_path', 'text', column => column.notNull())
    .addColumn('lat', 'double precision', column => column.notNull())
    .addColumn('lon', 'double precision', column => column.notNull())
    .addColumn('heading', 'double precision', column => column.notNull())
    .addColumn('date', 'date')
    .addColumn('credit', 'text')
    .addPrimaryKeyConstraint('panoramas_pkey', ['image_path', 'lat', 'lon'])
    .execute();
}
