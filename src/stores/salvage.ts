import type * as z from 'zod/mini';

/** What could be read of stored data, and whether that was all of it. */
export type Salvaged<T> = { value: T; isWhole: boolean };

/** Keeps every valid field, and takes the default for the others. */
export function salvageFields<T extends object>(
  data: unknown,
  schemas: { [Field in keyof T]: z.ZodMiniType<T[Field]> },
  defaults: T,
): Salvaged<T> {
  if (typeof data !== 'object' || data === null) return { value: defaults, isWhole: false };
  const fields = Object.entries(data);
  const valid = fields.filter(
    ([name, value]) =>
      Object.hasOwn(schemas, name) && schemas[name as keyof T].safeParse(value).success,
  );
  return {
    value: { ...defaults, ...Object.fromEntries(valid) },
    isWhole: valid.length === fields.length,
  };
}

/** Keeps every valid entry. */
export function salvageEntries<T>(data: unknown, schema: z.ZodMiniType<T>): Salvaged<T[]> {
  if (!Array.isArray(data)) return { value: [], isWhole: false };
  const value = data.filter((entry): entry is T => schema.safeParse(entry).success);
  return { value, isWhole: value.length === data.length };
}
