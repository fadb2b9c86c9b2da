import {mkdtemp, writeFile} from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import {afterAll, beforeAll, beforeEach, expect, test} from 'vitest';

import {createTestCity, type TestCity} from '../../../__tests__/testCity';
import {createImage, createPanoramaImage} from '../../../__tests__/testImages';
import {loadPanoramaRows} from '../../../panorama/panoramaIndex';
import {convertPanorama} from '../convertPanorama';
import {importPanoramas} from '../importPanoramas';

const {REAL_DATA_DIR} = process.env;

let city: TestCity;

beforeAll(async () => {
  city = await createTestCity();
});
beforeEach(() => city.database.deleteFrom('panoramas').execute());
afterAll(() => city.remove());

/** Imports sharp images or raw bytes, as the files 0.jpg, 1.jpg and so on. */
async function importImages(images, options = {}) {
  const directory = await mkdtemp(path.join(city.directory, 'photos-'));
  for (const [index, image] of images.entries()) {
    const bytes = Buffer.isBuffer(image)
      ? image
      : await image.jpeg().toBuffer();
    await writeFile(path.join(directory, `${index}.jpg`), bytes);
  }
  return importPanoramas(city.database, directory, {
    ...city.config,
    ...options,
  });
}

function addPhotoSphereTags(image, attributes: string) {
  return image.withXmp(
    `<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#"><rdf:Description xmlns:GPano="http://ns.google.com/photos/1.0/panorama/" ${attributes}/></rdf:RDF></x:xmpmeta>`,
  );
}

test('reads the position, heading, date and credit', async () => {
  await importImages([createPanoramaImage()]);

  expect(await loadPanoramaRows(city.database)).toMatchObject([
    {
      lat: 31.2,
      lon: 121.4,
      heading: 90,
      date: '2024-05-06',
      credit: 'City Survey',
    },
  ]);
});

test('prefers the Photo Sphere heading', async () => {
  await importImages([
    addPhotoSphereTags(
      createPanoramaImage(),
      'GPano:PoseHeadingDegrees="215.5"',
    ),
  ]);

  expect(await loadPanoramaRows(city.database)).toMatchObject([
    {heading: 215.5},
  ]);
});

test('stores a copy at most 4096 px wide', async () => {
  await importImages([createPanoramaImage({width: 4200})]);

  const [row] = await loadPanoramaRows(city.database);
  const image = sharp(path.join(city.config.mediaDirectory, row.image_path));
  expect(await image.metadata()).toMatchObject({width: 4096, height: 2048});
});

test('serves the newest of two photos at one position', async () => {
  await importImages([createPanoramaImage({date: '2025:01:01 10:00:00'})]);
  await importImages([createPanoramaImage({colour: 'red'})]);

  expect(await loadPanoramaRows(city.database)).toMatchObject([
    {date: '2025-01-01'},
  ]);
});

test('a second import of a photo corrects its heading', async () => {
  await importImages([createPanoramaImage({heading: 10})]);
  await importImages([createPanoramaImage({heading: 20})]);

  expect(await loadPanoramaRows(city.database)).toMatchObject([{heading: 20}]);
});

test('replace discards earlier panoramas', async () => {
  await importImages([createPanoramaImage()]);
  await importImages([createPanoramaImage({lat: 31.21})], {replace: true});

  expect(await loadPanoramaRows(city.database)).toMatchObject([{lat: 31.21}]);
});

const completeJpeg = await createPanoramaImage().jpeg().toBuffer();

test.each([
  ['not a 360° photo', createImage(1024, 768)],
  ['no GPS position', createImage(1024, 512)],
  ['no heading', createPanoramaImage({heading: null})],
  ['outside the city', createPanoramaImage({lat: 48})],
  [
    'not equirectangular',
    addPhotoSphereTags(
      createPanoramaImage(),
      'GPano:ProjectionType="cylindrical"',
    ),
  ],
  ['not a readable image', completeJpeg.subarray(0, -500)],
])('skips a file with the reason "%s"', async (reason, image) => {
  expect(await importImages([createPanoramaImage(), image])).toEqual({
    importedCount: 1,
    skippedFiles: [
      {fileName: '1.jpg', reason: expect.stringContaining(reason)},
    ],
  });
});

test('a directory without a usable photo leaves earlier panoramas whole', async () => {
  await importImages([createPanoramaImage()]);

  await expect(importImages([], {replace: true})).rejects.toThrow(
    'no usable 360° photo',
  );

  expect(await loadPanoramaRows(city.database)).toHaveLength(1);
});

test.skipIf(!REAL_DATA_DIR)('reads a real street photo', async () => {
  const {tags} = await convertPanorama(
    path.join(REAL_DATA_DIR, 'panoramas/street-1.jpg'),
    {west: 7, south: 48, east: 8, north: 49},
  );

  expect(tags).toEqual({
    lat: 48.581761,
    lon: 7.753173,
    heading: 233.73,
    date: '2021-07-28',
    credit: 'Eurométropole de Strasbourg',
  });
});
