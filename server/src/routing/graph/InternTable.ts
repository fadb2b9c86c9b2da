/** Stores each distinct flat object once. A city's ways share a few thousand sets of attributes. */
export class InternTable<Value extends object> {
  readonly values: Value[] = [];
  private readonly indexesByKey = new Map<string, number>();

  /** Returns the index of `value` in `values`, adding it if it is new. */
  intern(value: Value): number {
    const key = Object.values(value).join('\n');
    let index = this.indexesByKey.get(key);
    if (index === undefined) {
      index = this.values.push(value) - 1;
      this.indexesByKey.set(key, index);
    }
    return index;
  }
}
