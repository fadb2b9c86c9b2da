import {existsSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {parseEnv} from 'node:util';
import {z} from 'zod';

import {OperatorError} from './errors';
import {SERVER_DIRECTORY} from './serverDirectory';

const ENV_FILE_PATH = path.join(SERVER_DIRECTORY, '.env');

const proxyAddressSchema = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

function splitList(text: string): string[] {
  return text.split(',').map(item => item.trim());
}

const environmentSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(
      /^postgres(ql)?:\/\/[^/]*\/[^/?]+/,
      'an address such as postgres://user:password@localhost/evenway',
    )
    .default('postgres://localhost/evenway'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce
    .number('an integer from 0 to 65535')
    .int()
    .min(0)
    .max(65535)
    .default(3000),
  PUBLIC_URL: z
    .url({
      protocol: /^https?$/,
      error: 'an address such as https://api.example.org',
    })
    .optional(),
  MEDIA_DIR: z.string().default('media'),
  TRUST_PROXY: z
    .string()
    .transform(splitList)
    .refine(
      addresses => z.array(proxyAddressSchema).safeParse(addresses).success,
      'a comma-separated list of IP addresses or CIDR ranges',
    )
    .default([]),
  RATE_LIMIT_PER_MINUTE: z.coerce
    .number('a positive integer, or 0 for no limit')
    .int()
    .min(0)
    .default(600),
  LOG_LEVEL: z
    .enum(['silent', 'error', 'warn', 'info'], 'silent, error, warn or info')
    .default('info'),
});

type Environment = Record<string, string | undefined>;

export interface Config {
  databaseUrl: string;
  host: string;
  port: number;
  /** The prefix of media URLs. Defaults to the origin of each request. */
  publicUrl?: string;
  mediaDirectory: string;
  /** The proxies whose `X-Forwarded-*` headers are trusted. */
  trustProxy: string[];
  /** Per client address and process; 0 disables the limit. */
  rateLimitPerMinute: number;
  logLevel: z.infer<typeof environmentSchema>['LOG_LEVEL'];
}

/** Validates `environment`. A blank variable counts as unset. */
export function parseConfig(environment: Environment): Config {
  const result = environmentSchema.safeParse(
    Object.fromEntries(
      Object.entries(environment).filter(([, value]) => value?.trim()),
    ),
  );
  if (!result.success) {
    // The value is omitted, since DATABASE_URL may contain a password.
    const [issue] = result.error.issues;
    throw new OperatorError(`Set ${issue.path.join('.')} to ${issue.message}.`);
  }
  const variables = result.data;
  return {
    databaseUrl: variables.DATABASE_URL,
    host: variables.HOST,
    port: variables.PORT,
    publicUrl: variables.PUBLIC_URL?.replace(/\/+$/, ''),
    mediaDirectory: path.resolve(SERVER_DIRECTORY, variables.MEDIA_DIR),
    trustProxy: variables.TRUST_PROXY,
    rateLimitPerMinute: variables.RATE_LIMIT_PER_MINUTE,
    logLevel: variables.LOG_LEVEL,
  };
}

/** Reads the process environment, which takes precedence over `server/.env`. */
export function loadConfig(): Config {
  const fileEnvironment = existsSync(ENV_FILE_PATH)
    ? parseEnv(readFileSync(ENV_FILE_PATH, 'utf8'))
    : {};
  return parseConfig({...fileEnvironment, ...process.env});
}
