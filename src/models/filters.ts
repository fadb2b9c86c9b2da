/** An empty `selection` passes every value. */
export function passesFilter<Value>(
  selection: readonly Value[],
  value: Value,
): boolean {
  return selection.length === 0 || selection.includes(value);
}

export function toggleValue<Value>(
  selection: readonly Value[],
  value: Value,
): Value[] {
  return selection.includes(value)
    ? selection.filter(selected => selected !== value)
    : [...selection, value];
}
