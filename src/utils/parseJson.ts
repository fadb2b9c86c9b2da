import type {z} from 'zod';

/** Returns undefined if `text` is missing, is not JSON or violates `schema`. */
export function parseJson<Value>(
  text: string | undefined,
  schema: z.ZodType<Value>,
): Value | undefined {
  try {
    return text === undefined ? undefined : schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}
