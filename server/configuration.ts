import { createPrivateKey, X509Certificate } from 'node:crypto';
import { existsSync, readFileSync, statSync } from 'node:fs';
import { isIP } from 'node:net';

import * as v from 'valibot';

const LOG_LEVELS = ['error', 'warn', 'info', 'silent'];

const serviceAccountSchema = v.object({ client_email: v.string(), private_key: v.string() });

function splitList(text: string): string[] {
  return text.split(',').map((item) => item.trim());
}

function isDirectory(directoryPath: string): boolean {
  return existsSync(directoryPath) && statSync(directoryPath).isDirectory();
}

function isAddressRange(text: string): boolean {
  const [, address = '', prefixLength = '1'] = /^([^/]+)(?:\/([1-9]\d*))?$/.exec(text) ?? [];
  const ipVersion = isIP(address);
  return ipVersion !== 0 && Number(prefixLength) <= (ipVersion === 4 ? 32 : 128);
}

function readCertificates(filePaths: string): Buffer[] {
  return splitList(filePaths).map((filePath) => new X509Certificate(readFileSync(filePath)).raw);
}

function readServiceAccount(filePath: string) {
  const serviceAccount = v.parse(serviceAccountSchema, JSON.parse(readFileSync(filePath, 'utf8')));
  // Throws on a malformed key, which would otherwise fail only at the first purchase.
  createPrivateKey(serviceAccount.private_key);
  return serviceAccount;
}

function createIntegerSchema(minValue: number, maxValue: number) {
  return v.message(
    v.pipe(v.string(), v.digits(), v.transform(Number), v.minValue(minValue), v.maxValue(maxValue)),
    (issue) => `expected an integer from ${minValue} to ${maxValue}, received ${issue.received}`,
  );
}

function createFileSchema<Content>(readContent: (filePath: string) => Content, message: string) {
  return v.pipe(
    v.string(),
    v.rawTransform<string, Content>(({ dataset, addIssue, NEVER }) => {
      try {
        return readContent(dataset.value);
      } catch {
        // The error's own message could quote a private key.
        addIssue({ message });
        // eslint-disable-next-line @typescript-eslint/no-unsafe-never -- Valibot's value after addIssue
        return NEVER;
      }
    }),
  );
}

const applicationIdSchema = v.pipe(
  v.string(),
  v.regex(
    /^[\w-]+(\.[\w-]+)+$/,
    (issue) => `expected an identifier such as com.example.app, received ${issue.received}`,
  ),
);

const configurationSchema = v.object(
  {
    // The message omits the received value, which may contain a password.
    DATABASE_URL: v.pipe(v.string(), v.regex(/^postgres(ql)?:\/\//, 'expected a postgres:// URL')),
    HOST: v.optional(
      v.pipe(
        v.string(),
        v.ip((issue) => `expected an IP address, received ${issue.received}`),
      ),
      '127.0.0.1',
    ),
    PORT: v.optional(createIntegerSchema(0, 65_535), '8080'),
    LOG_LEVEL: v.optional(v.picklist(LOG_LEVELS), 'info'),
    RATE_LIMIT_PER_MINUTE: v.optional(createIntegerSchema(1, 1_000_000), '120'),
    TRUSTED_PROXIES: v.optional(
      v.pipe(
        v.string(),
        v.transform(splitList),
        v.everyItem(isAddressRange, 'expected comma-separated IP addresses or CIDR ranges'),
      ),
      // With the default HOST, every request comes from a proxy on loopback.
      '127.0.0.1,::1',
    ),
    PACK_DIRECTORY: v.optional(
      v.pipe(
        v.string(),
        v.check(isDirectory, (issue) => `expected a directory, received ${issue.received}`),
      ),
    ),
    APPLE_BUNDLE_ID: applicationIdSchema,
    APPLE_APP_ID: createIntegerSchema(1, Number.MAX_SAFE_INTEGER),
    APPLE_ROOT_CERTIFICATE_FILES: createFileSchema(
      readCertificates,
      'expected comma-separated paths of readable X.509 certificates',
    ),
    GOOGLE_PACKAGE_NAME: applicationIdSchema,
    GOOGLE_SERVICE_ACCOUNT_FILE: createFileSchema(
      readServiceAccount,
      'expected the path of a readable JSON key with client_email and a valid private_key',
    ),
  },
  'required, but not set',
);

/** Keyed by environment variable. A variable that names files holds their parsed content. */
export type Configuration = v.InferOutput<typeof configurationSchema>;

/** Throws one error that names every invalid variable. An empty variable counts as unset. */
export function loadConfiguration(environment: Record<string, string | undefined>): Configuration {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = v.safeParse(configurationSchema, variables, { abortPipeEarly: true });
  if (!result.success) {
    const lines = result.issues.map((issue) => `  ${v.getDotPath(issue) ?? ''}: ${issue.message}`);
    throw new Error(['Invalid configuration:', ...lines].join('\n'));
  }
  return result.output;
}
