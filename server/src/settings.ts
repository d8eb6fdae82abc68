import { DEFAULT_TIME_ZONE } from '@farm/core/system/routes';
import { omitBy } from 'es-toolkit';
import { z } from 'zod';

const httpUrlSchema = z.url({ protocol: /^https?$/ });
const baseUrlSchema = httpUrlSchema.transform((url) => url.replace(/\/+$/, ''));
const originSchema = httpUrlSchema.transform((url) => new URL(url).origin);
const positiveIntegerSchema = z.coerce.number().int().positive();
const portSchema = z.coerce.number().int().min(0).max(65_535);
const hashKeySchema = z.string().min(32);
const bucketSchema = z.string().regex(/^[a-z0-9][a-z0-9.-]{2,62}$/, 'Expected a bucket name');
const listSchema = z.string().transform((text) => text.split(',').map((item) => item.trim()));

const environmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL'),
  DATABASE_POOL_SIZE: positiveIntegerSchema.default(20),
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(3000),
  MONITORING_HOST: z.string().default('127.0.0.1'),
  MONITORING_PORT: portSchema.optional(),
  SHUTDOWN_TIMEOUT_SECONDS: positiveIntegerSchema.max(3600).default(25),
  BACK_OFFICE_ORIGIN: originSchema.optional(),
  TRUSTED_PROXIES: listSchema.default([]),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  TIME_ZONE: z
    .enum(['UTC', ...Intl.supportedValuesOf('timeZone')], 'Expected an IANA time zone')
    .default(DEFAULT_TIME_ZONE),
  HASH_KEY: hashKeySchema,
  PREVIOUS_HASH_KEY: hashKeySchema.optional(),
  NATIONAL_ID_KEYS: listSchema.pipe(z.array(z.base64().length(44, 'Expected 32 bytes in base64'))),
  BSMV_PCT: z.coerce.number().min(0).max(100).default(5),
  KKDF_PCT: z.coerce.number().min(0).max(100).default(0),

  FILE_STORE_DIRECTORY: z.string().default('.data/files'),
  FILE_STORE_BUCKET: bucketSchema.optional(),
  ARCHIVE_DIRECTORY: z.string().optional(),
  ARCHIVE_BUCKET: bucketSchema.optional(),
  S3_ENDPOINT: baseUrlSchema.optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  S3_TIMEOUT_MS: positiveIntegerSchema.max(600_000).default(20_000),

  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string(),
  KANNEL_URL: baseUrlSchema,
  KANNEL_USERNAME: z.string(),
  KANNEL_PASSWORD: z.string(),
  SMS_SENDER: z.string(),
  SMS_COUNTRIES: listSchema.pipe(z.array(z.string().regex(/^[A-Z]{2}$/))).default(['TR']),
  EXPO_PUSH_URL: baseUrlSchema,
  EXPO_ACCESS_TOKEN: z.string().optional(),

  MAP_STYLE_URL: httpUrlSchema.optional(),
  MAP_TILE_ORIGINS: listSchema.pipe(z.array(originSchema)).default([]),
  STAC_URL: baseUrlSchema,
  STAC_COLLECTION: z.string().default('sentinel-2-c1-l2a'),
  IMAGERY_HISTORY_GB_PER_DAY: z.coerce.number().positive().default(500),
  IMAGERY_CREDIT_EN: z.string().default('Contains modified Copernicus Sentinel data {year}'),
  IMAGERY_CREDIT_TR: z.string().default('Değiştirilmiş Copernicus Sentinel verisi içerir ({year})'),

  WEATHER_FORECAST_URL: baseUrlSchema,
  WEATHER_ARCHIVE_URL: baseUrlSchema,
  WEATHER_API_KEY: z.string().optional(),
  WEATHER_CREDIT_URL: httpUrlSchema,
  SOIL_WCS_URL: httpUrlSchema,
});

/** The checked environment variables. docs/settings.md describes each. */
export type Settings = z.infer<typeof environmentSchema>;

export class SettingsError extends Error {}

/** An empty variable counts as unset. The error names every invalid variable, and no value. */
export function parseSettings(environment: Record<string, string | undefined>): Settings {
  const result = environmentSchema.safeParse(omitBy(environment, (value) => value === ''));
  if (!result.success) {
    throw new SettingsError(`Invalid settings:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
