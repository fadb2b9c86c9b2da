import {appendToGroup} from '../appendToGroup';

/** Groups items by an index. Few indexes have a group, and a flag answers for the rest without a hash lookup. */
export class SparseGroups<Item> {
  private readonly groups = new Map<number, Item[]>();
  private readonly groupFlags: Uint8Array;

  constructor(indexCount: number) {
    this.groupFlags = new Uint8Array(indexCount);
  }

  add(index: number, item: Item): void {
    this.groupFlags[index] = 1;
    appendToGroup(this.groups, index, item);
  }

  get(index: number): Item[] | undefined {
    return this.groupFlags[index] ? this.groups.get(index) : undefined;
  }
}
