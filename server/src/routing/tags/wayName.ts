import type {LocalizedText} from '../../catalogue/records';
import type {OsmTags} from '../../importing/osm/elements';
import {getLocalizedName} from '../../importing/osm/names';
import type {WayAttributes} from './wayAttributes';

/** Nicknames in brackets, as in `伯多祿局長街(白馬行)`, make an instruction too long to hear. */
const NICKNAMES_PATTERN = /(?<=\S)(?:\s*[(（][^()（）]*[)）])+$/;

/** Returns the name to speak, which for a street without one is its road number. */
export function readWayName(
  tags: OsmTags,
  {kind}: WayAttributes,
): LocalizedText | null {
  const name = getLocalizedName(tags);
  if (name) {
    return {
      zh: name.zh.replace(NICKNAMES_PATTERN, ''),
      en: name.en.replace(NICKNAMES_PATTERN, ''),
    };
  }
  const roadNumber = kind === 'street' && tags.ref?.split(';')[0];
  return roadNumber ? {zh: roadNumber, en: roadNumber} : null;
}
