import type { ServerConfig } from '@bottle/protocol/me';
import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { z } from 'zod';
import { countryCode, countryNames } from './country-code';
import { StartupError } from './errors';
import { isThisMachine } from './this-machine';

export type Mode = 'local' | 'production';
export type Environment = Record<string, string | undefined>;

export interface Settings {
  mode: Mode;
  port: number;
  host: string;
  /** Where the embedded database lives. Null keeps it in memory. */
  dataDir: string | null;
  databaseUrl: string | null;
  smtpUrl: string | null;
  publicUrl: string | null;
  secretKey: string | null;
  /** The value that the server printed when it refused a new key. It approves that one key. */
  replaceLostKey: string | null;
  /** The day, as `YYYY-MM-DD`, on which a jump of the clock is accepted as real. */
  confirmDate: string | null;
  /** The last day, as `YYYY-MM-DD` in Zurich, on which every member has Premium. */
  premiumForAllUntil: string | null;
  moderatorEmails: string[];
  contactEmail: string | null;
  operator: ServerConfig['operator'];
  /** Addresses or ranges whose `X-Forwarded-For` is believed. */
  trustedProxies: string[];
  /** For passkeys on phones: the apps' identifier, and who signs them. */
  appId: string;
  appleTeamId: string | null;
  androidCertificates: string[];
  rateLimits: boolean;
  logLevel: string;
}

const email = z.string().toLowerCase().pipe(z.email('must be an e-mail address'));
const url = (protocol: RegExp, example: string): z.ZodURL =>
  z.url({ protocol, error: `must be a URL such as ${example}` });
const listOf = (item: z.ZodType<string, string>): z.ZodType<string[]> =>
  z
    .string()
    .transform((list) => list.split(/[\s,;]+/).filter(Boolean))
    .pipe(z.array(item))
    .default([]);

const day = z.iso.date('must be a day, written as YYYY-MM-DD');

const PORT_RULE = 'must be a number from 0 to 65535';

const variables = z.object({
  PORT: z.coerce
    .number(PORT_RULE)
    .int(PORT_RULE)
    .min(0, PORT_RULE)
    .max(65_535, PORT_RULE)
    .default(8080),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().optional(),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  SMTP_URL: url(/^smtps?$/, 'smtps://user:password@mail.example.org').optional(),
  PUBLIC_URL: url(/^https?$/, 'https://bottle.example.org').optional(),
  SECRET_KEY: z.string().min(32, 'must have at least 32 characters').optional(),
  REPLACE_LOST_KEY: z.string().toLowerCase().optional(),
  CONFIRM_DATE: day.optional(),
  PREMIUM_FOR_ALL_UNTIL: day.optional(),
  MODERATOR_EMAILS: listOf(email),
  CONTACT_EMAIL: email.optional(),
  OPERATOR_NAME: z.string().optional(),
  OPERATOR_ADDRESS: z.string().optional(),
  HOSTING_COUNTRY: z
    .string()
    .transform(countryCode)
    .pipe(z.string("must be a country's name or two-letter code, such as CH"))
    .optional(),
  TRUSTED_PROXIES: listOf(
    z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must be addresses or CIDR ranges'),
  ),
  APP_ID: z.string().default('ch.bottle.app'),
  APPLE_TEAM_ID: z.string().optional(),
  ANDROID_CERTIFICATES: listOf(
    z
      .string()
      .toUpperCase()
      .regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, 'must be SHA-256 fingerprints, as AB:CD:…'),
  ),
  RATE_LIMITS: z.enum(['on', 'off'], 'must be on or off').default('on'),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).optional(),
});

const NEEDED_IN_PRODUCTION = [
  'SMTP_URL',
  'PUBLIC_URL',
  'SECRET_KEY',
  'MODERATOR_EMAILS',
  'CONTACT_EMAIL',
];

/** Reads the environment, or names everything that is missing or wrong in it. */
export function readSettings(mode: Mode, environment: Environment): Settings {
  const given = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const parsed = variables.safeParse(given);
  const problems = [
    ...(mode === 'production' ? problemsInProduction(given) : []),
    ...(parsed.error?.issues ?? []).map(({ path, message }) => `${String(path[0])} ${message}`),
  ];
  if (!parsed.success || problems.length > 0) {
    throw new StartupError(`Check the settings: ${problems.join('; ')}.`);
  }

  const { data } = parsed;
  return {
    mode,
    port: data.PORT,
    host: data.HOST,
    dataDir: data.DATA_DIR ? resolve(data.DATA_DIR) : null,
    databaseUrl: data.DATABASE_URL ?? null,
    smtpUrl: data.SMTP_URL ?? null,
    publicUrl: data.PUBLIC_URL ? new URL(data.PUBLIC_URL).origin : null,
    secretKey: data.SECRET_KEY ?? null,
    replaceLostKey: data.REPLACE_LOST_KEY ?? null,
    confirmDate: data.CONFIRM_DATE ?? null,
    premiumForAllUntil: data.PREMIUM_FOR_ALL_UNTIL ?? null,
    moderatorEmails: data.MODERATOR_EMAILS,
    contactEmail: data.CONTACT_EMAIL ?? null,
    operator: {
      name: data.OPERATOR_NAME ?? null,
      address: data.OPERATOR_ADDRESS ?? null,
      hostingCountry: data.HOSTING_COUNTRY ?? null,
      hostingCountryNames: data.HOSTING_COUNTRY ? countryNames(data.HOSTING_COUNTRY) : null,
    },
    trustedProxies: data.TRUSTED_PROXIES,
    appId: data.APP_ID,
    appleTeamId: data.APPLE_TEAM_ID ?? null,
    androidCertificates: data.ANDROID_CERTIFICATES,
    rateLimits: mode === 'production' || data.RATE_LIMITS === 'on',
    logLevel: data.LOG_LEVEL ?? (mode === 'production' ? 'info' : 'warn'),
  };
}

function problemsInProduction(given: Environment): string[] {
  const { DATABASE_URL, DATA_DIR, PUBLIC_URL = '' } = given;
  const problems = NEEDED_IN_PRODUCTION.filter((name) => !given[name]).map(
    (name) => `${name} is missing`,
  );
  // Real members' data never goes to a folder that nobody chose.
  if (!DATABASE_URL && !DATA_DIR) {
    problems.unshift('DATABASE_URL (or DATA_DIR, for the embedded database) is missing');
  }
  // A typo, or a disk that isn't mounted, would otherwise start an empty service.
  if (!DATABASE_URL && DATA_DIR && !existsSync(DATA_DIR)) {
    problems.push(`DATA_DIR ${resolve(DATA_DIR)} doesn't exist (create it for a new database)`);
  }
  const address = URL.canParse(PUBLIC_URL) ? new URL(PUBLIC_URL) : null;
  if (address?.protocol === 'http:' && !isThisMachine(address.hostname)) {
    problems.push(
      'PUBLIC_URL must start with https://, or tokens and messages travel in the clear',
    );
  }
  return problems;
}

/** Whether these settings were meant for `bottle serve`, even if one or two are still missing. */
export function looksLikeProduction(environment: Environment): boolean {
  const { SECRET_KEY, PUBLIC_URL = '' } = environment;
  const hasAll = NEEDED_IN_PRODUCTION.every((name) => environment[name]?.trim());
  return hasAll || (Boolean(SECRET_KEY?.trim()) && /^\s*https:/i.test(PUBLIC_URL));
}
