import {z} from 'zod';

export const errorResponseSchema = z.object({
  message: z.string().describe('A sentence in the language of the request.'),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
