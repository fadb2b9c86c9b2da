import {type CityRecord, loadCityRecord} from '../catalogue';
import type {Database} from '../db';
import {OperatorError} from '../errors';

export async function requireCity(database: Database): Promise<CityRecord> {
  const city = await loadCityRecord(database);
  if (!city) {
    throw new OperatorError(
      'The database has no city: run "npm run import:city -- FILE" first.',
    );
  }
  return city;
}
