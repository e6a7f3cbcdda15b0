import { isAbsolute } from 'node:path';
import { fileURLToPath } from 'node:url';
import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;
const MIN_DIFFERENT_CHARACTERS = 10;

const DEFAULT_FILES_FOLDER = fileURLToPath(new URL('../files', import.meta.url));

const DATABASE_URL_ADVICE =
  'Set DATABASE_URL to a PostgreSQL address, such as postgres://user:password@host:5432/clicker.';
const JWT_SECRET_ADVICE = `Set JWT_SECRET to at least ${MIN_SECRET_LENGTH} random characters, such as the output of "openssl rand -base64 32".`;
const SMTP_URL_ADVICE =
  'Set SMTP_URL to the address of a mail server, such as smtps://user:password@host:465.';
const MAIL_FROM_ADVICE =
  'Set MAIL_FROM to the email that mail is sent from, such as quiz@example.org.';
const FILES_FOLDER_ADVICE =
  'Set FILES_FOLDER to an absolute path, such as /var/lib/clicker, or leave it unset for server/files.';
const TRUSTED_PROXIES_ADVICE =
  'Set TRUSTED_PROXIES to IP addresses or ranges with commas between, such as 127.0.0.1,10.0.0.0/8, or leave it unset to trust none.';
const HOST_ADVICE = 'Set HOST to the address to listen on, or leave it unset for 127.0.0.1.';
const PORT_ADVICE = 'Set PORT to a number from 0 to 65535, or leave it unset for 3000.';

/** Randomness cannot be checked. This catches a short secret, and a word repeated to fill one. */
function isStrong(secret: string): boolean {
  return secret.length >= MIN_SECRET_LENGTH && new Set(secret).size >= MIN_DIFFERENT_CHARACTERS;
}

function isPort(text: string): boolean {
  return /^\d+$/.test(text) && Number(text) <= 65_535;
}

function splitList(text: string): string[] {
  return text.split(',').map((item) => item.trim());
}

/** A range of everyone is refused, since any sender could then name its own address. */
function isProxy(text: string): boolean {
  const addressOrRange = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);
  return addressOrRange.safeParse(text).success && !text.endsWith('/0');
}

/** The environment variables of the production server. No message repeats a value. */
export const configSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: DATABASE_URL_ADVICE }),
  JWT_SECRET: z.string(JWT_SECRET_ADVICE).refine(isStrong, JWT_SECRET_ADVICE),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: SMTP_URL_ADVICE }),
  MAIL_FROM: z.email(MAIL_FROM_ADVICE),
  FILES_FOLDER: z.string().refine(isAbsolute, FILES_FOLDER_ADVICE).default(DEFAULT_FILES_FOLDER),
  TRUSTED_PROXIES: z
    .string()
    .transform(splitList)
    .refine((proxies) => proxies.every(isProxy), TRUSTED_PROXIES_ADVICE)
    .default([]),
  HOST: z.string().min(1, HOST_ADVICE).default('127.0.0.1'),
  PORT: z.string().refine(isPort, PORT_ADVICE).transform(Number).default(3000),
});

/** Ends the process, with a line of advice for each, when any setting is missing or wrong. */
export function readEnvironment<Settings>(schema: z.ZodType<Settings>): Settings {
  const { data, error } = schema.safeParse(process.env);
  if (!error) return data;

  for (const issue of error.issues) console.error(issue.message);
  process.exit(1);
}
