import type {Language} from '@evenway/contract';
import type {FastifyRequest} from 'fastify';
import Negotiator from 'negotiator';

/** Negotiates `Accept-Language`, with English as the default. */
export function getLanguage(request: FastifyRequest): Language {
  return new Negotiator(request).language(['en', 'zh']) === 'zh' ? 'zh' : 'en';
}
