import type {Migration} from 'kysely';

import * as city from './0001_city';
import * as surveysAndPanoramas from './0002_surveys_and_panoramas';
import * as placePages from './0003_place_pages';

export const MIGRATIONS: Record<string, Migration> = {
  '0001_city': city,
  '0002_surveys_and_panoramas': surveysAndPanoramas,
  '0003_place_pages': placePages,
};
