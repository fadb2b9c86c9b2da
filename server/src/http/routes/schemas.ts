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
