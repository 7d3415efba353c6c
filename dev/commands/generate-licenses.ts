import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { formatErrorMessage } from '@camera-place-labeler/contracts/error-message';
import { program } from 'commander';

import { groupByLicense } from '../licenses/group-by-license';
import { listShippedPackages } from '../licenses/list-shipped-packages';
import { readPackageLicense } from '../licenses/read-package-license';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');
const OUTPUT_PATH = path.join(PROJECT_DIRECTORY, 'src/features/about/licenses.generated.json');

function generateLicenses({ exportDirectory, check }: { exportDirectory: string; check?: true }) {
  const directories = listShippedPackages({ projectDirectory: PROJECT_DIRECTORY, exportDirectory });
  const json = `${JSON.stringify(groupByLicense(directories.map(readPackageLicense)), null, 1)}\n`;

  if (!check) {
    writeFileSync(OUTPUT_PATH, json);
    console.log(`Wrote the licenses of ${directories.length} packages to ${OUTPUT_PATH}`);
  } else if (json !== readFileSync(OUTPUT_PATH, 'utf8')) {
    throw new Error(`"${OUTPUT_PATH}" is out of date: run this command without --check`);
  }
}

program
  .name('npm run generate-licenses --')
  .description('Writes the list that the Licenses screen shows.')
  .requiredOption('--export-directory <directory>', 'output of "expo export --source-maps"')
  .option('--check', 'write nothing, and fail if the committed list is out of date')
  .action(generateLicenses);

try {
  program.parse();
} catch (error) {
  program.error(formatErrorMessage(error));
}
