import { atom } from 'jotai';

/** Creates an atom that throws when it is read before app-store.ts has set it. */
export function createRequiredAtom<Value extends object>(name: string) {
  const valueAtom = atom<Value | null>(null);
  return atom(
    (get) => {
      const value = get(valueAtom);
      if (value === null) {
        throw new Error(`Atom "${name}" was read before it was initialized`);
      }
      return value;
    },
    (_get, set, value: Value) => set(valueAtom, value),
  );
}
