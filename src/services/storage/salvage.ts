import * as v from "valibot";

const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === "object" && value !== null;

function withoutEntries(collection: Record<string, unknown>, damaged: Set<unknown>) {
  return Array.isArray(collection)
    ? collection.filter((_, index) => !damaged.has(index))
    : Object.fromEntries(Object.entries(collection).filter(([key]) => !damaged.has(key)));
}

/**
 * Keeps all that is sound in a stored state: a bad entry of a list or a record is dropped,
 * and any other bad field goes back to its initial value. A field that is absent is no damage.
 */
export function salvage<State extends object>(
  fields: v.ObjectEntries,
  initial: State,
  stored: unknown,
): { state: State; whole: boolean } {
  if (!isObject(stored) || Array.isArray(stored)) return { state: initial, whole: false };
  const sound: Record<string, unknown> = {};
  let whole = true;
  for (const [name, schema] of Object.entries(fields)) {
    const value = stored[name];
    if (value === undefined) continue;
    let result = v.safeParse(schema, value);
    if (!result.success) whole = false;
    if (!result.success && isObject(value))
      result = v.safeParse(
        schema,
        withoutEntries(value, new Set(result.issues.map((issue) => issue.path?.[0].key))),
      );
    if (result.success) sound[name] = result.output;
  }
  return { state: { ...initial, ...sound }, whole };
}
