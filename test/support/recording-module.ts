/** The path of each function that was called on a recording module. */
export const recordedCalls: string[] = [];

/** Returns a module whose every export, at any depth, records its calls and never settles. */
export function createRecordingModule(memberPath: string) {
  return new Proxy(() => undefined, {
    // Symbol.toPrimitive lets an enum member serve as an object key.
    get: (_target, name) =>
      name === Symbol.toPrimitive
        ? () => memberPath
        : createRecordingModule(`${memberPath}.${String(name)}`),
    apply() {
      recordedCalls.push(memberPath);
      return new Promise(() => undefined);
    },
  });
}
