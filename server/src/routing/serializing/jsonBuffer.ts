// Writes JSON as UTF-8 into one reused buffer. Each function takes the offset at
// which to write, and returns the offset after what it wrote.
import {UNITS_PER_DEGREE} from '../graph/edgeGeometry';

/** ASCII text as 64-bit words, which copy several times faster than bytes. ASCII never forms a NaN. */
interface Fragment {
  words: number[];
  byteCount: number;
}

export const BUFFER_BYTE_COUNT = 2 ** 22;
const WORD_BYTE_COUNT = 8;
const SPACE = ' '.charCodeAt(0);
const QUOTE = '"'.charCodeAt(0);
const BACKSLASH = '\\'.charCodeAt(0);
const MINUS = '-'.charCodeAt(0);
const DECIMAL_POINT = '.'.charCodeAt(0);

const bytes = Buffer.alloc(BUFFER_BYTE_COUNT);
const view = new DataView(bytes.buffer);

/** The three ASCII digits of each number below 1,000, as the low bytes of a word. */
const DIGIT_WORDS = Int32Array.from({length: 1000}, (_, value) =>
  Buffer.from(String(value).padStart(4, '0')).readInt32BE(),
);

export function createFragment(text: string): Fragment {
  const padded = Buffer.from(text + ' '.repeat(WORD_BYTE_COUNT));
  const words = [];
  for (let offset = 0; offset < text.length; offset += WORD_BYTE_COUNT) {
    words.push(padded.readDoubleLE(offset));
  }
  return {words, byteCount: text.length};
}

export function writeFragment(
  offset: number,
  {words, byteCount}: Fragment,
): number {
  for (let i = 0; i < words.length; i++) {
    view.setFloat64(offset + i * WORD_BYTE_COUNT, words[i], true);
  }
  return offset + byteCount;
}

export function writeByte(offset: number, byte: number): number {
  view.setUint8(offset, byte);
  return offset + 1;
}

export function writeRawJson(offset: number, json: string): number {
  return offset + bytes.write(json, offset);
}

/** Writes `text` with escapes, but without quotes. */
export function writeText(offset: number, text: string): number {
  const endOffset = writeRawJson(offset, text);
  for (let i = offset; i < endOffset; i++) {
    const byte = bytes[i];
    if (byte < SPACE || byte === QUOTE || byte === BACKSLASH) {
      return writeRawJson(offset, JSON.stringify(text).slice(1, -1));
    }
  }
  return endOffset;
}

/** Writes `value`, which is below 1,000, with exactly `digitCount` digits. */
function writeDigits(
  offset: number,
  value: number,
  digitCount: number,
): number {
  view.setInt32(offset, DIGIT_WORDS[value] << (32 - 8 * digitCount));
  return offset + digitCount;
}

function writeSmallInteger(offset: number, value: number): number {
  return writeDigits(offset, value, 1 + Number(value > 9) + Number(value > 99));
}

/** `value` must not be negative. */
export function writeInteger(offset: number, value: number): number {
  return value < 1000
    ? writeSmallInteger(offset, value)
    : writeRawJson(offset, String(value));
}

/** Writes `degrees` with the seven decimals of the graph's points. */
export function writeDegrees(startOffset: number, degrees: number): number {
  const units = (Math.abs(degrees) * UNITS_PER_DEGREE + 0.5) | 0;
  const millionths = (units / 10) | 0;
  const thousandths = (millionths / 1000) | 0;
  const whole = (thousandths / 1000) | 0;
  let offset = degrees < 0 ? writeByte(startOffset, MINUS) : startOffset;
  offset = writeSmallInteger(offset, whole);
  offset = writeByte(offset, DECIMAL_POINT);
  offset = writeDigits(offset, thousandths - whole * 1000, 3);
  offset = writeDigits(offset, millionths - thousandths * 1000, 3);
  return writeDigits(offset, units - millionths * 10, 1);
}

export function copyBytes(byteCount: number): Buffer {
  return Buffer.from(bytes.subarray(0, byteCount));
}
