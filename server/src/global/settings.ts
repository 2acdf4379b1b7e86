import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;
const PLAY_API = 'https://androidpublisher.googleapis.com';

const text = z.string('is required');
const secret = text.min(MIN_SECRET_LENGTH, `must have at least ${MIN_SECRET_LENGTH} characters`);
const whole = (min: number, max: number) => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(error).int(error).min(min, error).max(max, error);
};
const address = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `must be an address such as ${example}` });
const oneOf = <const Values extends readonly string[]>(values: Values) =>
  z.enum(values, `must be one of ${values.join(', ')}`);

const proxy = z.union([z.literal('loopback'), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);
const proxies = text.refine(
  (list) => list.split(',').every((entry) => proxy.safeParse(entry.trim()).success),
  'must list addresses, CIDR ranges or "loopback", with commas between them',
);

const fields = z.object({
  ROLE: oneOf(['all', 'api', 'worker']).default('all'),
  HOST: text.default('127.0.0.1'),
  PORT: whole(0, 65_535).default(3000),
  DATABASE_URL: address(/^postgres(ql)?$/, 'postgres://user:password@host/dewprint'),
  DATABASE_POOL_SIZE: whole(2, 200).default(10),
  SECRET_KEY: secret,
  TLS_CERT_FILE: text.optional(),
  TLS_KEY_FILE: text.optional(),
  TRUSTED_PROXIES: proxies.optional(),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@host'),
  MAIL_FROM: text.includes('@', 'must hold an email address'),
  IMAGE_DIR: text.optional(),
  S3_BUCKET: text.optional(),
  S3_ENDPOINT: address(/^https?$/, 'https://s3.example.com').optional(),
  S3_REGION: text.default('us-east-1'),
  S3_ACCESS_KEY_ID: text.optional(),
  S3_SECRET_ACCESS_KEY: text.optional(),
  APPLE_ROOT_CERT_FILE: text.optional(),
  APPLE_APP_ID: whole(1, Number.MAX_SAFE_INTEGER).optional(),
  GOOGLE_KEY_FILE: text.optional(),
  GOOGLE_API_URL: address(/^https?$/, PLAY_API).default(PLAY_API),
  GOOGLE_NOTIFICATION_KEY: secret.optional(),
  CONTACT: text.optional(),
  LOG_LEVEL: oneOf(['info', 'warn', 'error', 'silent']).default('info'),
});

export type Settings = z.infer<typeof fields>;
type Environment = Partial<Record<string, string>>;

const SET_TOGETHER: (keyof Settings)[][] = [
  ['TLS_CERT_FILE', 'TLS_KEY_FILE'],
  ['S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'],
  ['APPLE_ROOT_CERT_FILE', 'APPLE_APP_ID'],
];

function combinationProblems(given: Environment): string[] {
  const isSet = (name: keyof Settings) => name in given;
  const problems = SET_TOGETHER.filter((names) => names.some(isSet) && !names.every(isSet)).map(
    (names) => `${names.join(', ')} must be set together`,
  );
  if (isSet('IMAGE_DIR') === isSet('S3_BUCKET')) {
    problems.push('Exactly one of IMAGE_DIR and S3_BUCKET must be set');
  }
  return problems;
}

/** Throws one error that lists every problem and repeats no value. An empty variable is unset. */
export function readSettings(environment: Environment): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const { data, error } = fields.safeParse(given);
  const problems = [
    ...(error?.issues ?? []).map(({ path, message }) => `${path.join('.')} ${message}`),
    ...combinationProblems(given),
  ];
  if (data && !problems.length) return data;
  throw new Error(['These settings need attention:', ...problems].join('\n  '));
}
