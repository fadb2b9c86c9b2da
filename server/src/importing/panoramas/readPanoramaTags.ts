import {
  latitudeSchema,
  longitudeSchema,
  normalizeBearing,
  type Panorama,
} from '@evenway/contract';
import exifr from 'exifr';
import {z} from 'zod';

import {OperatorError} from '../../errors';

/** A malformed tag counts as missing. */
function createTagSchema<Schema extends z.ZodType>(schema: Schema) {
  return schema.optional().catch(undefined);
}

const numberTag = createTagSchema(z.number());
const textTag = createTagSchema(z.string().trim().min(1));
/** Accepts the EXIF form `2021:07:28 17:58:01` and the ISO form. */
const dateTag = createTagSchema(
  z
    .string()
    .transform(text => text.slice(0, 10).replaceAll(':', '-'))
    .pipe(z.iso.date()),
);

const tagsSchema = z.object({
  latitude: createTagSchema(latitudeSchema),
  longitude: createTagSchema(longitudeSchema),
  PoseHeadingDegrees: numberTag,
  GPSImgDirection: numberTag,
  DateTimeOriginal: dateTag,
  GPSDateStamp: dateTag,
  Artist: textTag,
  Copyright: textTag,
  ProjectionType: textTag,
  FullPanoWidthPixels: numberTag,
  CroppedAreaImageWidthPixels: numberTag,
});
type Tags = z.infer<typeof tagsSchema>;

function assertFullSphere(tags: Tags): void {
  const projection = tags.ProjectionType?.toLowerCase();
  if (projection && projection !== 'equirectangular') {
    throw new OperatorError(
      `its projection is ${projection}, not equirectangular`,
    );
  }
  const croppedWidth = tags.CroppedAreaImageWidthPixels;
  const fullWidth = tags.FullPanoWidthPixels;
  if (croppedWidth && fullWidth && croppedWidth < fullWidth) {
    throw new OperatorError('it covers less than 360°');
  }
}

function getHeading(tags: Tags): number {
  // Stitching software writes a PoseHeadingDegrees of 0 when it has no compass.
  const heading =
    tags.PoseHeadingDegrees ||
    (tags.GPSImgDirection ?? tags.PoseHeadingDegrees);
  if (heading === undefined) {
    throw new OperatorError(
      'it has no heading (GPSImgDirection or GPano:PoseHeadingDegrees)',
    );
  }
  return Math.round(normalizeBearing(heading) * 100) / 100;
}

/** Reads EXIF and XMP. Throws an `OperatorError` with the reason to skip `image`. */
export async function readPanoramaTags(
  image: Buffer,
): Promise<Omit<Panorama, 'imageUrl'>> {
  const rawTags = await exifr.parse(image, {xmp: true, reviveValues: false});
  const tags = tagsSchema.parse(rawTags ?? {});
  assertFullSphere(tags);
  if (tags.latitude === undefined || tags.longitude === undefined) {
    throw new OperatorError('it has no GPS position');
  }
  return {
    lat: tags.latitude,
    lon: tags.longitude,
    heading: getHeading(tags),
    date: tags.DateTimeOriginal ?? tags.GPSDateStamp ?? null,
    credit: tags.Artist ?? tags.Copyright ?? null,
  };
}
