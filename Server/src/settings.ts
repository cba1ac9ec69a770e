import * as z from 'zod';

const required = (wanted: string): { error: z.core.$ZodErrorMap } => ({
  error: ({ input }) =>
    `${input === undefined ? 'is missing. It ' : ''}must be ${wanted}`,
});

function wholeNumber(most: number, fallback: number): z.ZodType<number> {
  const wanted = `must be a whole number from 0 to ${most}`;
  return z.coerce
    .number(wanted)
    .pipe(z.int(wanted).min(0, wanted).max(most, wanted))
    .default(fallback);
}

const NOT_ADDRESSES =
  'must be IP addresses or ranges separated by commas, such as 10.0.0.5,192.168.1.0/24';

/** A lone address becomes a range, because the guard would compare it as text and IPv6 has many spellings. */
const addressRange = z.union(
  [
    z.cidrv4(NOT_ADDRESSES),
    z.cidrv6(NOT_ADDRESSES),
    z.ipv4(NOT_ADDRESSES).transform(address => `${address}/32`),
    z.ipv6(NOT_ADDRESSES).transform(address => `${address}/128`),
  ],
  NOT_ADDRESSES,
);

const settingsSchema = z.object({
  DATABASE_URL: z
    .string(required('an address such as postgres://user:password@host/name'))
    .regex(/^postgres(ql)?:\/\/\S+$/),
  AUTH_SECRET: z.string(required('at least 32 random characters')).min(32),
  PUBLIC_URL: z
    .url(required('an address without a path, such as https://example.com'))
    .regex(/^https?:\/\/[^/?#]+\/?$/i)
    .transform(url => new URL(url).origin),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    hostname: /./,
    ...required('an address such as smtp://127.0.0.1:2525'),
  }),
  MAIL_FROM: z
    .string(required('a sender such as "Stowshot <photos@example.com>"'))
    .regex(/^([^<>\r\n]*<[^\s<>@]+@[^\s<>@]+>|[^\s<>@]+@[^\s<>@]+)$/),
  MEDIA_DIR: z.string().default(''),
  S3_URL: z
    .url(required('an address with a bucket, such as http://host:8333/photos'))
    .regex(/^https?:\/\/[^/?#@]+(\/[\w.-]+)+\/?$/i)
    .default(''),
  S3_ACCESS_KEY: z.string().default(''),
  S3_SECRET_KEY: z.string().default(''),
  S3_REGION: z.string().default('us-east-1'),
  HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumber(65_535, 3000),
  SIGN_UP: z
    .enum(['invite', 'open'], 'must be "invite" or "open"')
    .default('invite'),
  READ_PHOTO_TEXT: z.enum(['on', 'off'], 'must be "on" or "off"').default('on'),
  TRUST_PROXY: wholeNumber(10, 0),
  WEBHOOK_ALLOW: z
    .string()
    .transform(list => list.split(',').map(entry => entry.trim()))
    .pipe(z.array(addressRange))
    .default([]),
  LOG_LEVEL: z
    .enum(
      ['debug', 'info', 'warn', 'error', 'silent'],
      'must be debug, info, warn, error or silent',
    )
    .default('info'),
});

const withFolder = settingsSchema.extend({
  MEDIA_DIR: z.string(
    required('the folder for photos and reports, unless S3_URL is set'),
  ),
});

const withObjectStore = settingsSchema.extend({
  S3_ACCESS_KEY: z.string(required('the access key for S3_URL')),
  S3_SECRET_KEY: z.string(required('the secret key for S3_URL')),
});

export type Settings = z.infer<typeof settingsSchema>;

/** A fault that the administrator can mend. Its message names the setting, and never repeats a secret. */
export class SettingError extends Error {}

/** An empty variable counts as unset. */
export function readSettings(
  environment: Record<string, string | undefined>,
): Settings {
  const schema = environment.S3_URL ? withObjectStore : withFolder;
  const result = schema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, text]) => text)),
  );
  if (result.success) return result.data;
  const faults = result.error.issues.map(
    ({ path, message }) => `${String(path[0])} ${message}.`,
  );
  throw new SettingError([...new Set(faults)].join('\n'));
}

/** OpenSSL's words for a certificate whose authority it does not know. */
const UNKNOWN_AUTHORITY =
  /self.signed certificate|unable to (verify the first|get (local )?issuer) certificate/;

/** For `catch`: turns a failure at start into one that names the setting behind it. */
export function blameSetting(
  name: string,
  howToTrust = 'start Node with NODE_EXTRA_CA_CERTS=/path/to/ca.pem',
): (cause: unknown) => never {
  return cause => {
    const { message, code } = cause as NodeJS.ErrnoException;
    const cure = UNKNOWN_AUTHORITY.test(message)
      ? `. To trust a private certificate authority, ${howToTrust}`
      : '';
    throw new SettingError(
      `${name} cannot be used: ${message || code}${cure}`,
      { cause },
    );
  };
}
