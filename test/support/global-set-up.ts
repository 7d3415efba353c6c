import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Builds the sample once for all screen tests, which find it through HOSTED_SAMPLE. */
export default function setUpSample() {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'hosted-sample-'));
  process.on('exit', () => rmSync(outputDirectory, { recursive: true, force: true }));

  // A global set-up has no moduleNameMapper, so tsx resolves the "@/" imports.
  const nodeArguments = [
    '--import',
    'tsx',
    path.join(__dirname, 'build-sample.ts'),
    outputDirectory,
  ];
  process.env.HOSTED_SAMPLE = execFileSync(process.execPath, nodeArguments, { encoding: 'utf8' });
}
