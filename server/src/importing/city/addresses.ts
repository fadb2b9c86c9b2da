import type {LocalizedText} from '../../catalogue/records';
import type {OsmTags} from '../osm/elements';
import {getLocalizedName, hasHanCharacter} from '../osm/names';
import type {NamedWay} from './streets';

/** ISO codes of territories where a Latin-script address starts with the house number. */
const NUMBER_FIRST_TERRITORIES = new Set<string | null>(
  'AU CA CN FR GB HK IE IN LU MC MY NZ PH SG TH TW US VN ZA'.split(' '),
);

const NUMBER_RANGE = /(\d+)[A-Z]*-(\d+)/;
const MAX_RANGE_LENGTH = 50;

export const NO_ADDRESS: LocalizedText = {zh: '', en: ''};

export type AddressFormatter = (tags: OsmTags) => LocalizedText | undefined;

/** Returns the house numbers strictly inside a range such as `70-78`, on that side of the street. */
export function expandNumberRange(address: string): string[] {
  const [, first, last] = NUMBER_RANGE.exec(address)?.map(Number) ?? [];
  const count = (last - first) / 2 - 1;
  return count > 0 && count <= MAX_RANGE_LENGTH
    ? Array.from({length: count}, (_, index) => String(first + 2 * (index + 1)))
    : [];
}

/** `ways` supplies the translations of street names, which `addr:street` lacks. */
export function createAddressFormatter(
  ways: readonly NamedWay[],
  territoryCode: string | null,
): AddressFormatter {
  const translations = new Map<string, LocalizedText>();
  for (const {name} of ways) {
    if (name.display.zh !== name.display.en) {
      translations.set(name.local, name.display);
    }
  }
  const isNumberFirst = NUMBER_FIRST_TERRITORIES.has(territoryCode);

  function addHouseNumber(street: string, houseNumber: string): string {
    if (hasHanCharacter(street)) {
      return street + houseNumber + (hasHanCharacter(houseNumber) ? '' : '号');
    }
    const number = houseNumber.replace(/[号號]$/, '');
    return isNumberFirst ? `${number} ${street}` : `${street} ${number}`;
  }

  return tags => {
    const name = tags['addr:street'] ?? tags['addr:place'];
    const street = name && (translations.get(name) ?? getLocalizedName({name}));
    if (!street) {
      return getLocalizedName({name: tags['addr:full']}) ?? undefined;
    }
    const houseNumber = tags['addr:housenumber'];
    return houseNumber
      ? {
          zh: addHouseNumber(street.zh, houseNumber),
          en: addHouseNumber(street.en, houseNumber),
        }
      : street;
  };
}
