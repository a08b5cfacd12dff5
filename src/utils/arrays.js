/** Compares by identity, and several times faster than MobX's compareShallow. */
export function hasSameItems(a, b) {
  return a.length === b.length && a.every((item, index) => item === b[index]);
}
