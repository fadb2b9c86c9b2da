import type {Kysely} from 'kysely';

import type {CityTables} from '../catalogue/tables';
import type {PanoramaRow} from '../panorama/panoramaIndex';
import type {SurveyEntry} from '../survey/surveyEntries';
import type {BufferChunkRow} from './bufferChunks';

export type Dataset = 'city' | 'survey' | 'panoramas';

export interface Schema extends CityTables {
  buffer_chunks: BufferChunkRow;
  revisions: {dataset: Dataset; revision: string};
  survey_entries: SurveyEntry;
  panoramas: PanoramaRow;
}

export type Database = Kysely<Schema>;
