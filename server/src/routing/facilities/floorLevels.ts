import {parseLevel} from '../tags/values';

const CHINESE_DIGITS = '一二三四五六七八九';
const CHINESE_DIGIT_PATTERN = new RegExp(`[${CHINESE_DIGITS}]`);
const BASEMENT_PATTERN = /^(?:B|LG|UG|地下|地[库庫]|[负負])\s*(\d+)/i;
const STOREY_PATTERN = /^(?:[FL]\s*(\d+)|(\d+)\s*(?:\/?F|[楼樓层層]))$/i;

/** Returns the map level of a facility's floor, such as `-1`, `B1`, `2F` or `二楼`. The default is street level. */
export function getFloorLevel(floor = ''): number {
  const text = floor.replace(CHINESE_DIGIT_PATTERN, digit =>
    String(CHINESE_DIGITS.indexOf(digit) + 1),
  );
  const basementMatch = BASEMENT_PATTERN.exec(text);
  if (basementMatch) {
    return -Number(basementMatch[1]);
  }
  // Storeys are counted from 1 at street level.
  const storeyMatch = STOREY_PATTERN.exec(text);
  return storeyMatch
    ? Number(storeyMatch[1] ?? storeyMatch[2]) - 1
    : (parseLevel(text) ?? 0);
}
