import {errorResponseSchema} from '@evenway/contract';
import {z} from 'zod';

export const idParamsSchema = z.object({id: z.string()});

export function createResponseSchemas<Schema extends z.ZodType>(
  successSchema: Schema,
) {
  return {
    200: successSchema,
    '4xx': errorResponseSchema,
    '5xx': errorResponseSchema,
  };
}

/** The handler's payload is untyped, since it sends a list already serialised. */
export function createListResponseSchemas(itemSchema: z.ZodType) {
  return createResponseSchemas<z.ZodType>(itemSchema.array());
}
