import { resolve } from 'node:path';
import * as z from 'zod';
import { MAIL_AFTER_MS } from '../domain/alerts.js';
import { LONGEST_MODEL_SECONDS } from '../domain/answers.js';
import { isLoopback, isProxyList } from './http/addresses.js';

export const IN_MEMORY = ':memory:';

export class SettingsError extends Error {}

const DEFAULTS = {
  local: { host: '127.0.0.1', dataDir: '.jobsite-local' },
  serve: { host: '0.0.0.0', dataDir: '.jobsite' },
};

const address = (protocol, example) => z.url({ protocol, hostname: /./, error: `must be an address like ${example}` });

const commaList = z.string().transform((list) => list.split(',').map((item) => item.trim().toLowerCase()));

function wholeNumber(min, max) {
  const range = `must be a whole number from ${min} to ${max}`;
  return z.string().regex(/^\d+$/, range).transform(Number).pipe(z.number().min(min, range).max(max, range));
}

const variables = z
  .object({
    PORT: wholeNumber(0, 65535),
    HOST: z.union([z.hostname(), z.ipv6()], 'must be a host name or an IP address'),
    DATA_DIR: z.string(),
    PUBLIC_URL: address(/^https?$/, 'https://jobsite.example').refine(
      (url) => !URL.canParse(url) || new URL(url).pathname === '/',
      'must have no path',
    ),
    DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be an address like postgres://user@db.example/jobsite'),
    SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example'),
    MAIL_FROM: z.string().regex(/^[^\r\n]+@[^\r\n]+$/, 'must be a sender like "Jobsite <alerts@jobsite.example>"'),
    SIGN_UP_DOMAINS: commaList.refine(
      (domains) => domains.every((domain) => z.regexes.domain.test(domain)),
      'must be domains with commas between them, like builder.example,owner.example',
    ),
    TRUST_PROXY: commaList.refine(isProxyList, "must be the proxies' addresses or ranges, like 127.0.0.1,10.0.0.0/8"),
    RATE_LIMITS: z.enum(['on', 'off'], 'must be on or off'),
    SAMPLE: z.enum(['on', 'off'], 'must be on or off'),
    S3_ENDPOINT: address(/^https?$/, 'https://files.example'),
    S3_BUCKET: z.string(),
    S3_REGION: z.string(),
    S3_ACCESS_KEY_ID: z.string(),
    S3_SECRET_ACCESS_KEY: z.string(),
    ASSISTANT_URL: address(/^https?$/, 'http://127.0.0.1:8080/v1'),
    ASSISTANT_MODEL: z.string(),
    ASSISTANT_API_KEY: z.string(),
    ASSISTANT_CONTEXT: wholeNumber(3072, 1_000_000),
    ASSISTANT_TIMEOUT: wholeNumber(1, LONGEST_MODEL_SECONDS),
  })
  .partial();

const S3_NEEDS = ['S3_ENDPOINT', 'S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'];

function fileStoreProblems(given) {
  const missing = S3_NEEDS.filter((name) => !given[name]);
  return missing.length < S3_NEEDS.length
    ? missing.map((name) => `${name} must be set with the other S3 settings.`)
    : [];
}

function modeProblems(mode, given) {
  if (mode === 'serve') return given.RATE_LIMITS === 'off' ? ['RATE_LIMITS=off works only with `jobsite local`.'] : [];
  return given.HOST && !isLoopback(given.HOST)
    ? ['HOST must be a loopback address with `jobsite local`, where anyone can sign in. Use `jobsite serve`.']
    : [];
}

/** `mode` is 'local' or 'serve'. Throws a SettingsError that names each wrong variable, but never its value. */
export function readSettings(mode, env) {
  const { data: given, error } = variables.safeParse(Object.fromEntries(Object.entries(env).filter(([, set]) => set)));
  const problems = error?.issues.map(({ path, message }) => `${path[0]} ${message}.`) ?? [
    ...modeProblems(mode, given),
    ...fileStoreProblems(given),
  ];
  if (problems.length > 0) throw new SettingsError(problems.join('\n'));

  const dataDir = given.DATA_DIR ?? DEFAULTS[mode].dataDir;
  return {
    mode,
    port: given.PORT ?? 3000,
    host: given.HOST ?? DEFAULTS[mode].host,
    dataDir: dataDir === IN_MEMORY ? IN_MEMORY : resolve(dataDir),
    publicUrl: given.PUBLIC_URL && new URL(given.PUBLIC_URL).origin,
    databaseUrl: given.DATABASE_URL,
    s3: given.S3_BUCKET && {
      endpoint: given.S3_ENDPOINT,
      bucket: given.S3_BUCKET,
      region: given.S3_REGION ?? 'us-east-1',
      accessKeyId: given.S3_ACCESS_KEY_ID,
      secretAccessKey: given.S3_SECRET_ACCESS_KEY,
    },
    sample: mode === 'local' && dataDir !== IN_MEMORY && given.SAMPLE !== 'off',
    smtpUrl: given.SMTP_URL,
    mailFrom: given.MAIL_FROM,
    mailTiming: { afterMs: MAIL_AFTER_MS, pollMs: 1000, retryMs: 5000, leaseMs: 15_000 },
    signUpDomains: given.SIGN_UP_DOMAINS,
    trustProxy: given.TRUST_PROXY ?? false,
    rateLimits: given.RATE_LIMITS !== 'off',
    assistant: {
      url: given.ASSISTANT_URL,
      model: given.ASSISTANT_MODEL,
      apiKey: given.ASSISTANT_API_KEY,
      contextTokens: given.ASSISTANT_CONTEXT ?? 4096,
      timeoutMs: (given.ASSISTANT_TIMEOUT ?? 30) * 1000,
    },
  };
}
