import {Converter} from 'opencc-js/t2cn';

const convertToSimplified = Converter({from: 'hk', to: 'cn'});

/** Seeded with the characters that Unicode decomposition and OpenCC do not fold. */
const foldedCharacters = new Map(
  Object.entries({
    "'": '',
    '’': '',
    ß: 'ss',
    æ: 'ae',
    œ: 'oe',
    ø: 'o',
    ł: 'l',
    đ: 'd',
    ı: 'i',
    氹: '凼',
    邨: '村',
  }),
);

/** Folds one character at a time, so that a substring folds as it does in the whole name. */
function foldCharacter(character: string): string {
  let folded = foldedCharacters.get(character);
  if (folded === undefined) {
    folded = convertToSimplified(character.normalize('NFKD').toLowerCase())
      .replace(/[\p{M}\p{Cf}]/gu, '')
      .replace(/[^\p{L}\p{N}]/gu, ' ');
    foldedCharacters.set(character, folded);
  }
  return folded;
}

function foldCharacters(text: string): string {
  let folded = '';
  for (const character of text) {
    folded += foldCharacter(character);
  }
  return folded;
}

/**
 * Folds case, accents, character width and traditional script. The result
 * contains only letters, digits and single spaces.
 */
export function normalizeText(text: string): string {
  return foldCharacters(text.toLowerCase()).replace(/ {2,}/g, ' ').trim();
}

export function removeSpaces(text: string): string {
  return text.replaceAll(' ', '');
}
