import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { generateCertificateChain } from '../../dev/stores/certificate-chain';
import { createTemporaryDirectory } from '../../test/support/temporary-directory';

export type TestEnvironment = Awaited<ReturnType<typeof createTestEnvironment>>;

/** Returns valid values for the required variables, with generated credential files. */
export async function createTestEnvironment() {
  const directory = createTemporaryDirectory();
  const variables = {
    DATABASE_URL: 'postgres://labeler@127.0.0.1/labeler',
    APPLE_BUNDLE_ID: 'com.example.labeler',
    APPLE_APP_ID: '1234567890',
    APPLE_ROOT_CERTIFICATE_FILES: path.join(directory, 'root.cer'),
    GOOGLE_PACKAGE_NAME: 'com.example.labeler',
    GOOGLE_SERVICE_ACCOUNT_FILE: path.join(directory, 'service-account.json'),
  };
  const { rootCertificate, leafPrivateKey } = await generateCertificateChain();
  const serviceAccount = {
    client_email: 'labeler@example.com',
    private_key: leafPrivateKey.export({ type: 'pkcs8', format: 'pem' }),
  };
  await writeFile(variables.APPLE_ROOT_CERTIFICATE_FILES, rootCertificate);
  await writeFile(variables.GOOGLE_SERVICE_ACCOUNT_FILE, JSON.stringify(serviceAccount));
  return variables;
}
