import { isIP } from 'node:net';
import path from 'node:path';
import { readEmail } from '@alcove/common/text.js';
import { z } from 'zod';
import { StartupError } from './errors.js';

export const isLoopback = (address) =>
  /^(localhost|127(\.\d+){3}|\[::1\])$/.test(new URL(address).hostname);

const address = (...schemes) =>
  z
    .string()
    .refine((text) => URL.canParse(text) && schemes.some((s) => text.startsWith(`${s}://`)), {
      error: `must be an address that starts with ${schemes.map((s) => `${s}://`).join(' or ')}`,
      abort: true,
    });

const webAddress = address('https', 'http').refine(
  (text) => text.startsWith('https:') || isLoopback(text),
  'must use https, unless it is on this computer',
);

const mailbox = z.string().refine((text) => readEmail(text).value, 'must be an email address');

const wholeNumber = (min, max) =>
  z
    .string()
    .transform(Number)
    .refine((n) => Number.isInteger(n) && n >= min && n <= max, `must be from ${min} to ${max}`);

function readProxies(text, context) {
  if (/^(false|off|no|0)$/i.test(text)) return false;
  // Trusting every hop would let callers choose their own address, so "true" means one proxy.
  const hops = /^(true|on|yes)$/i.test(text) ? 1 : Number(text);
  if (Number.isInteger(hops) && hops > 0) return (_address, hop) => hop < hops;
  const ranges = text.split(',').map((range) => range.trim());
  if (ranges.every((range) => isIP(range.replace(/\/\d{1,3}$/, '')))) return ranges;
  context.addIssue('must be true, false, a number of proxies, or their addresses');
  return z.NEVER;
}

const variables = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  DATABASE_POOL_SIZE: wholeNumber(2, 1000).default(10),
  MASTER_KEY: z
    .string()
    .regex(/^[A-Za-z0-9+/]{43}=?$/, 'must be 32 bytes in base64, as from: openssl rand -base64 32'),
  SMTP_URL: address('smtp', 'smtps'),
  MAIL_FROM: mailbox,
  PUBLIC_URL: webAddress,
  TERMS_URL: webAddress.optional(),
  CONTACT_EMAIL: mailbox.transform((text) => readEmail(text).value).optional(),
  IOS_APP_URL: webAddress.optional(),
  ANDROID_APP_URL: webAddress.optional(),
  MEDIA_DIR: z.string().default('media'),
  MEDIA_QUOTA_MB: wholeNumber(1, 1024 ** 3).default(50 * 1024),
  HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumber(0, 65535).default(8000),
  TRUST_PROXY: z.string().transform(readProxies).default(false),
  RATE_LIMIT_FACTOR: z
    .string()
    .transform(Number)
    .refine((n) => Number.isFinite(n) && n > 0, 'must be a number above 0')
    .default(1),
  LOG_LEVEL: z
    .enum(['info', 'warn', 'error', 'silent'], 'must be info, warn, error or silent')
    .default('info'),
});

const s3Variables = z.object({
  S3_ENDPOINT: webAddress.refine(
    (text) => !URL.canParse(text) || new URL(text).href === `${new URL(text).origin}/`,
    'must name only the host and port, with no bucket or keys',
  ),
  S3_BUCKET: z.string().regex(/^[a-z\d][a-z\d.-]{1,61}[a-z\d]$/, 'must be the name of a bucket'),
  S3_ACCESS_KEY_ID: z.string(),
  S3_SECRET_ACCESS_KEY: z.string(),
  S3_REGION: z.string().default('us-east-1'),
});

/** Checks environment variables against a zod object, and names every one that is wrong. */
export function readVariables(schema, env) {
  const given = Object.fromEntries(
    Object.entries(env).map(([name, value]) => [name, String(value ?? '').trim() || undefined]),
  );
  const { data, error } = schema.safeParse(given);
  if (!error) return data;
  const faults = error.issues.map(
    ({ path: [name], message }) => `${name} ${given[name] ? message : 'is required'}.`,
  );
  throw new StartupError(faults.join('\n'));
}

/** Any one of these settings asks for all, so that a slip cannot send files to a local folder. */
export function readS3Settings(env) {
  if (!Object.keys(s3Variables.shape).some((name) => env[name]?.trim())) return null;
  const values = readVariables(s3Variables, env);
  return {
    endpoint: new URL(values.S3_ENDPOINT).origin,
    bucket: values.S3_BUCKET,
    accessKeyId: values.S3_ACCESS_KEY_ID,
    secretAccessKey: values.S3_SECRET_ACCESS_KEY,
    region: values.S3_REGION,
  };
}

export function readSettings(env) {
  const values = readVariables(variables, env);
  return {
    databaseUrl: values.DATABASE_URL,
    databasePoolSize: values.DATABASE_POOL_SIZE,
    masterKey: Buffer.from(values.MASTER_KEY, 'base64'),
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM,
    publicUrl: values.PUBLIC_URL.replace(/\/+$/, ''),
    termsUrl: values.TERMS_URL ?? null,
    contactEmail: values.CONTACT_EMAIL ?? null,
    iosAppUrl: values.IOS_APP_URL ?? null,
    androidAppUrl: values.ANDROID_APP_URL ?? null,
    mediaDir: path.resolve(values.MEDIA_DIR),
    s3: readS3Settings(env),
    mediaQuotaBytes: values.MEDIA_QUOTA_MB * 1024 ** 2,
    host: values.HOST,
    port: values.PORT,
    trustProxy: values.TRUST_PROXY,
    rateLimitFactor: values.RATE_LIMIT_FACTOR,
    logLevel: values.LOG_LEVEL,
  };
}

/** A rate limit after RATE_LIMIT_FACTOR. */
export const scaledLimit = (settings, limit) => Math.ceil(limit * settings.rateLimitFactor);
