import type {Point} from './plane';

export type Tags = Record<string, string>;

/** One point is a node, more are a way. Features join where points are equal. */
export interface Feature {
  points: Point[];
  tags: Tags;
}

export const IN_SERVICE: Tags = {
  operational_status: 'open',
  check_date: '2026-09-14',
};

export function createNode(point: Point, tags: Tags): Feature {
  return {points: [point], tags};
}

export function createWay(points: Point[], tags: Tags): Feature {
  return {points, tags};
}

/** Splits `'海港大道 Harbour Avenue'` at its first space. */
export function createNameTags(name: string): Tags {
  const [chineseName, ...englishWords] = name.split(' ');
  return {name, 'name:zh': chineseName, 'name:en': englishWords.join(' ')};
}
