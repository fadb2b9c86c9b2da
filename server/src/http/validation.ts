import type {FastifySchemaCompiler} from 'fastify';
import {z} from 'zod';

import {HttpError} from './httpError';

const CHINESE_ERROR_MAP = z.locales.zhCN().localeError;

function createMissingParameterError(parameter: string): HttpError {
  return new HttpError({
    statusCode: 400,
    zh: `缺少参数 ${parameter}。`,
    en: `The parameter ${parameter} is required.`,
  });
}

/** Validates with zod, and reports the first issue in both languages. */
export const compileValidator: FastifySchemaCompiler<z.ZodType> =
  ({schema, httpPart}) =>
  data => {
    const result = schema.safeParse(data);
    if (result.success) {
      return {value: result.data};
    }
    const [issue] = result.error.issues;
    const chineseResult = schema.safeParse(data, {
      error: CHINESE_ERROR_MAP,
      reportInput: true,
    });
    const chineseIssue = chineseResult.error?.issues[0];
    const parameter = issue.path.join('.') || String(httpPart);
    if (chineseIssue?.input === undefined) {
      return {error: createMissingParameterError(parameter)};
    }
    return {
      error: new HttpError({
        statusCode: 400,
        zh: `参数 ${parameter} 有误（${chineseIssue.message}）。`,
        en: `Check the parameter ${parameter}. ${issue.message}.`,
      }),
    };
  };
