import {readFile, stat} from 'node:fs/promises';

import {createFileError, OperatorError} from '../../errors';
import {readCsv} from './readCsv';
import {readGeoJson} from './readGeoJson';
import type {RawRow} from './surveyRows';

const MAX_FILE_SIZE_MB = 50;

async function readText(filePath: string, encoding: string): Promise<string> {
  function throwFileError(error: unknown): never {
    throw createFileError(filePath, error);
  }
  const {size} = await stat(filePath).catch(throwFileError);
  if (size > MAX_FILE_SIZE_MB * 1e6) {
    throw new OperatorError(
      `${filePath} is larger than ${MAX_FILE_SIZE_MB} MB: split it into several files.`,
    );
  }
  const bytes = await readFile(filePath).catch(throwFileError);
  const decoder = new TextDecoder(encoding, {fatal: true});
  try {
    return decoder.decode(bytes);
  } catch {
    throw new OperatorError(
      `${filePath} is not ${encoding} text: save it as "CSV UTF-8", or name its encoding with --encoding (such as gb18030, big5, utf-16le or windows-1252).`,
    );
  }
}

/** Reads a CSV or GeoJSON file that has at least one row. */
export async function readSurveyFile(
  filePath: string,
  encoding = 'utf-8',
): Promise<RawRow[]> {
  const text = await readText(filePath, encoding);
  const firstCharacter = text.trimStart().at(0);
  if (!firstCharacter) {
    throw new OperatorError(`${filePath} is empty.`);
  }
  const isJson = firstCharacter === '{' || /json$/i.test(filePath);
  const rows = isJson ? readGeoJson(text) : readCsv(text);
  if (rows.length === 0) {
    throw new OperatorError(`${filePath} contains no facilities.`);
  }
  return rows;
}
