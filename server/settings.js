import { z } from "zod/v3";

function count(fallback, { min = 0, max = Infinity } = {}) {
  const message = `must be a whole number, such as ${fallback}`;
  return z.coerce
    .number({ message })
    .int(message)
    .min(min, message)
    .max(max, message)
    .default(fallback);
}

function required(pattern, message) {
  return z.string({ message }).regex(pattern, message);
}

const origin = z
  .string()
  .trim()
  .url("must hold web addresses")
  .transform((url) => new URL(url).origin);

const settingsSchema = z.object({
  DATABASE_URL: required(/^postgres(ql)?:\/\//, "must be set to a postgres:// address"),
  TOKEN_SECRET: required(
    /.{32}/,
    "must be set to 32 or more random characters (openssl rand -hex 32)",
  ),
  DATABASE_POOL_SIZE: count(10, { min: 1 }),
  MEDIA_DIR: z.string().default("media"),
  HOST: z.string().optional(),
  PORT: count(4000, { max: 65_535 }),
  PROXY_HOPS: count(0),
  REQUESTS_PER_MINUTE: count(3000),
  SIGN_INS_PER_MINUTE: count(60),
  CORS_ORIGINS: z
    .string()
    .transform((list) => list.split(","))
    .pipe(z.array(origin))
    .optional(),
  LOG_LEVEL: required(/^(debug|info|warn|error)$/, "must be debug, info, warn or error").default(
    "info",
  ),
  EXPO_PUBLIC_API_URL: origin.optional(),
  EXPO_PUBLIC_SENTRY_DSN: origin.optional(),
});

/** Throws with a sentence for each setting that is missing or wrong. An empty one is unset. */
export function readSettings(env) {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const { data, error } = settingsSchema.safeParse(given);
  if (data) return data;
  throw new Error(error.issues.map(({ path, message }) => `${path[0]} ${message}.`).join("\n"));
}
