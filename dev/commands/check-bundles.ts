import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { program } from 'commander';
import * as v from 'valibot';

const MAX_BYTECODE_SIZE_BYTES = 6_000_000;
const NON_PRODUCTION_SOURCE = /^\/(dev|test|benchmarks|server|pack-builder)\/|^\/src\/.*\.test\./;

const bundleSchema = v.object({ bundle: v.string() });
const metadataSchema = v.object({
  fileMetadata: v.object({ ios: bundleSchema, android: bundleSchema }),
});
const sourceMapSchema = v.object({ sources: v.array(v.string()) });

function readJsonFile(filePath: string): unknown {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function checkBundle(platform: string, bundlePath: string): void {
  const { sources } = v.parse(sourceMapSchema, readJsonFile(`${bundlePath}.map`));
  // NON_PRODUCTION_SOURCE would match nothing if the paths had another form.
  if (!sources.includes('/index.ts')) {
    program.error(`The ${platform} source map does not list the entry point as "/index.ts"`);
  }
  const forbiddenSources = sources.filter((source) => NON_PRODUCTION_SOURCE.test(source));
  if (forbiddenSources.length > 0) {
    program.error(
      `The ${platform} bundle holds non-production files: ${forbiddenSources.join(', ')}`,
    );
  }
  const sizeBytes = statSync(bundlePath).size;
  if (sizeBytes > MAX_BYTECODE_SIZE_BYTES) {
    program.error(
      `The ${platform} bytecode is too large: expected at most ${MAX_BYTECODE_SIZE_BYTES} bytes, received ${sizeBytes}`,
    );
  }
  console.log(
    `${platform}: ${sizeBytes} bytes of bytecode from ${sources.length} production files`,
  );
}

program
  .name('npm run check-bundles --')
  .description('Checks the content and the size of the production bundles.')
  .requiredOption('--export-directory <directory>', 'output of "expo export --source-maps"')
  .action(({ exportDirectory }: { exportDirectory: string }) => {
    const metadata = v.parse(
      metadataSchema,
      readJsonFile(path.join(exportDirectory, 'metadata.json')),
    );
    for (const [platform, { bundle }] of Object.entries(metadata.fileMetadata)) {
      checkBundle(platform, path.join(exportDirectory, bundle));
    }
  })
  .parse();
