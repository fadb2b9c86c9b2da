import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

import type {Database} from '../../server/src/db';
import {importCity} from '../../server/src/importing/city/importCity';
import {importPanoramas} from '../../server/src/importing/panoramas/importPanoramas';
import {importSurvey} from '../../server/src/importing/survey/importSurvey';
import {createOsmDocument} from './osmDocument';
import {writePanoramas} from './panoramas';
import {writeSurvey} from './survey';
import {createTown} from './town';

/** Generates the sample's files, and imports them as an operator would. */
export async function loadSampleCity(
  database: Database,
  mediaDirectory: string,
): Promise<void> {
  const town = createTown();
  const osmDocument = createOsmDocument(town);
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'evenway-sample-'));
  try {
    const cityPath = path.join(outputDirectory, 'sample.osm');
    await writeFile(cityPath, osmDocument.xml);
    await importCity(database, cityPath);

    const surveyPath = await writeSurvey(outputDirectory, osmDocument);
    await importSurvey(database, surveyPath, {mediaDirectory});

    const panoramaDirectory = await writePanoramas(outputDirectory, town);
    await importPanoramas(database, panoramaDirectory, {mediaDirectory});
  } finally {
    await rm(outputDirectory, {recursive: true});
  }
}
