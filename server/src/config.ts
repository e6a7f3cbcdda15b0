import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;
const MIN_DIFFERENT_CHARACTERS = 10;

const DATABASE_URL_ADVICE =
  'Set DATABASE_URL to a PostgreSQL address, such as postgres://user:password@host:5432/clicker.';
const JWT_SECRET_ADVICE = `Set JWT_SECRET to at least ${MIN_SECRET_LENGTH} random characters, such as the output of "openssl rand -base64 32".`;
const HOST_ADVICE = 'Set HOST to the address to listen on, or leave it unset for 127.0.0.1.';
const PORT_ADVICE = 'Set PORT to a number from 0 to 65535, or leave it unset for 3000.';

/** Randomness cannot be checked. This catches a short secret, and a word repeated to fill one. */
function isStrong(secret: string): boolean {
  return secret.length >= MIN_SECRET_LENGTH && new Set(secret).size >= MIN_DIFFERENT_CHARACTERS;
}

function isPort(text: string): boolean {
  return /^\d+$/.test(text) && Number(text) <= 65_535;
}

/** The environment variables of the production server. No message repeats a value. */
export const configSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: DATABASE_URL_ADVICE }),
  JWT_SECRET: z.string(JWT_SECRET_ADVICE).refine(isStrong, JWT_SECRET_ADVICE),
  HOST: z.string().min(1, HOST_ADVICE).default('127.0.0.1'),
  PORT: z.string().refine(isPort, PORT_ADVICE).transform(Number).default(3000),
});
