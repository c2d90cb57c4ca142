import { z } from 'zod';

const text = z.string().optional();

const APPLE = [
  'APPLE_BUNDLE_ID',
  'APPLE_APP_ID',
  'APPLE_ISSUER_ID',
  'APPLE_KEY_ID',
  'APPLE_KEY_FILE',
  'APPLE_ROOT_CERTS',
] as const;
const GOOGLE = ['PLAY_PACKAGE_NAME', 'PLAY_KEY_FILE', 'PLAY_PUSH_AUDIENCE', 'PLAY_PUSH_ACCOUNT'] as const;
const MAIL = ['SMTP_URL', 'MAIL_FROM'] as const;

const schema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'must be an http or https address' })
    .transform((url) => new URL(url).origin)
    .optional(),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(',').map((item) => item.trim()))
    .pipe(
      z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list addresses or CIDR ranges')),
    )
    .optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('warn'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must start with smtp:// or smtps://' }).optional(),
  MAIL_FROM: text,
  APPLE_BUNDLE_ID: text,
  APPLE_APP_ID: z.coerce.number('must be a number').int().optional(),
  APPLE_ISSUER_ID: text,
  APPLE_KEY_ID: text,
  APPLE_KEY_FILE: text,
  APPLE_ROOT_CERTS: text,
  PLAY_PACKAGE_NAME: text,
  PLAY_KEY_FILE: text,
  PLAY_PUSH_AUDIENCE: text,
  PLAY_PUSH_ACCOUNT: text,
});

type Settings = z.infer<typeof schema>;
type Group<K extends keyof Settings> = { [Name in K]: NonNullable<Settings[Name]> };

/** Settings that are given together or not at all. */
function group<K extends keyof Settings>(settings: Settings, names: readonly K[]): Group<K> | undefined {
  const missing = names.filter((name) => settings[name] === undefined);
  if (missing.length === names.length) return undefined;
  if (missing.length > 0) throw new Error(`Set ${missing.join(', ')} too: ${names.join(', ')} go together.`);
  return settings as Group<K>;
}

export interface Config extends Pick<
  Settings,
  'DATABASE_URL' | 'PUBLIC_URL' | 'TRUSTED_PROXIES' | 'LOG_LEVEL'
> {
  mail?: Group<(typeof MAIL)[number]>;
  apple?: Group<(typeof APPLE)[number]>;
  google?: Group<(typeof GOOGLE)[number]>;
}

/** Its errors name the setting and never repeat the value, which may be a secret. */
export function readConfig(env: Record<string, string | undefined>): Config {
  const parsed = schema.safeParse(
    Object.fromEntries(Object.entries(env).filter(([, value]) => value !== '')),
  );
  if (!parsed.success)
    throw new Error(
      parsed.error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`).join('; '),
    );
  const settings = parsed.data;
  const mail = group(settings, MAIL);
  // A link built from the request's Host header could be pointed anywhere by whoever asks for it.
  if (mail && !settings.PUBLIC_URL) throw new Error('Set PUBLIC_URL too: reset links are made from it.');
  return { ...settings, mail, apple: group(settings, APPLE), google: group(settings, GOOGLE) };
}
