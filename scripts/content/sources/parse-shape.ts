import { z } from 'zod';

/** Like `schema.parse`, with a short message that says where the data is wrong. */
export function parseShape<T>(schema: z.ZodType<T>, data: unknown): T {
  const result = schema.safeParse(data);
  if (result.success) return result.data;
  const faults = result.error.issues
    .slice(0, 3)
    .map(({ path, message }) => (path.length ? `${z.core.toDotPath(path)}: ${message}` : message));
  throw new Error(faults.join('; '));
}
