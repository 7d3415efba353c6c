import path from 'node:path';

import { program } from 'commander';
import { run as runJest } from 'jest';

program
  .name('npm run test:real-data --')
  .description('Runs the accuracy tests against reference results.')
  .requiredOption('--data-directory <directory>', 'source files and reference results')
  .argument('[pattern...]', 'test file patterns')
  .action(async (patterns, { dataDirectory }) => {
    process.env.DATA_DIRECTORY = path.resolve(dataDirectory);
    await runJest([...patterns, '--selectProjects', 'real-data']);
  })
  .parse();
