import {MAX_ID_LENGTH} from '@evenway/contract';

import type {LocalizedText} from '../catalogue/records';

export const MAX_BODY_KIB = 32;

export interface ErrorReply extends LocalizedText {
  statusCode: number;
}

/** The app shows these sentences to its users. */
export const ERROR_REPLIES = {
  malformed_request: {
    statusCode: 400,
    zh: '无法读取请求：网址或 JSON 内容格式有误。',
    en: 'The request could not be read: its URL or JSON body is malformed.',
  },
  incomplete_position: {
    statusCode: 400,
    zh: '参数 lat 和 lon 必须同时提供。',
    en: 'The parameters lat and lon must be given together.',
  },
  id_too_long: {
    statusCode: 400,
    zh: `参数 id 超过 ${MAX_ID_LENGTH} 个字符。`,
    en: `The parameter id is longer than ${MAX_ID_LENGTH} characters.`,
  },
  path_not_found: {
    statusCode: 404,
    zh: '找不到该地址的内容。',
    en: 'Nothing was found at this address.',
  },
  facility_not_found: {
    statusCode: 404,
    zh: '目录中没有这项设施。',
    en: 'This facility is not in the catalogue.',
  },
  place_not_found: {
    statusCode: 404,
    zh: '目录中没有这个地点。',
    en: 'This place is not in the catalogue.',
  },
  panorama_not_found: {
    statusCode: 404,
    zh: '此处没有全景图',
    en: 'No panorama here',
  },
  body_too_large: {
    statusCode: 413,
    zh: `请求内容超过 ${MAX_BODY_KIB} KiB。`,
    en: `The request body is larger than ${MAX_BODY_KIB} KiB.`,
  },
  unsupported_content_type: {
    statusCode: 415,
    zh: '请求内容的类型必须是 application/json。',
    en: 'The request body must be application/json.',
  },
  origin_outside_city: {
    statusCode: 422,
    zh: '起点不在本市范围内，请选择市内的起点。',
    en: 'The starting point is outside the city. Choose one inside it.',
  },
  destination_outside_city: {
    statusCode: 422,
    zh: '目的地不在本市范围内，请选择市内的目的地。',
    en: 'The destination is outside the city. Choose one inside it.',
  },
  origin_too_far: {
    statusCode: 422,
    zh: '起点附近没有适合这种出行方式的道路，请选择靠近街道的起点。',
    en: 'There is no usable road or path near the starting point. Choose a point closer to a street.',
  },
  destination_too_far: {
    statusCode: 422,
    zh: '目的地附近没有适合这种出行方式的道路，请选择靠近街道的目的地。',
    en: 'There is no usable road or path near the destination. Choose a point closer to a street.',
  },
  no_route: {
    statusCode: 422,
    zh: '两地之间没有适合这种出行方式的路线，请换一种方式或起点。',
    en: 'No route connects these points in this mode. Try another mode or starting point.',
  },
  rate_limited: {
    statusCode: 429,
    zh: '请求过于频繁，请一分钟后再试。',
    en: 'Too many requests. Try again in a minute.',
  },
  internal_error: {
    statusCode: 500,
    zh: '服务器出错了，请重试。',
    en: 'Something went wrong on the server. Try again.',
  },
  no_city: {
    statusCode: 503,
    zh: '尚未导入城市数据。',
    en: 'No city has been imported yet.',
  },
  database_unavailable: {
    statusCode: 503,
    zh: '暂时无法连接数据库，请稍后再试。',
    en: 'The database is unavailable. Try again shortly.',
  },
  overloaded: {
    statusCode: 503,
    zh: '服务器繁忙，请稍后再试。',
    en: 'The server is busy. Try again shortly.',
  },
} satisfies Record<string, ErrorReply>;

export class HttpError extends Error {
  constructor(readonly errorReply: ErrorReply) {
    super(errorReply.en);
  }
}
