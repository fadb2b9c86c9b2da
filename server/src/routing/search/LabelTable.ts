/** Keeps every entry a small integer for V8. */
const MAX_FIRST_ENTRY = 2 ** 29;

/**
 * Gives each vertex that a search reaches the next free label. Arrays indexed by
 * label are used from their start, so they stay in the processor's cache.
 */
export class LabelTable {
  /** The vertex of each label. */
  readonly vertices: Int32Array;
  count = 0;
  /** `firstEntry + label` for each vertex. A lower entry is from an earlier search. */
  private readonly entries: Int32Array;
  private firstEntry = 1;

  constructor(vertexCount: number) {
    this.vertices = new Int32Array(vertexCount);
    this.entries = new Int32Array(vertexCount);
  }

  clear(): void {
    this.firstEntry += this.count;
    this.count = 0;
    if (this.firstEntry > MAX_FIRST_ENTRY) {
      this.entries.fill(0);
      this.firstEntry = 1;
    }
  }

  /** Returns a negative number if `vertex` has no label. */
  findLabel(vertex: number): number {
    return this.entries[vertex] - this.firstEntry;
  }

  addLabel(vertex: number): number {
    this.entries[vertex] = this.firstEntry + this.count;
    this.vertices[this.count] = vertex;
    return this.count++;
  }
}
