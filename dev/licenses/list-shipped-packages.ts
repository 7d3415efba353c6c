import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import * as v from 'valibot';

const WORKSPACE_SCOPE = '@camera-place-labeler/';
// Captures from the first node_modules to the innermost package, which may be a nested one.
const PACKAGE_PATH_PATTERN = /(?:node_modules\/.*)?node_modules\/(?:@[^/]+\/)?[^/]+/;

const sourceMapSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ sources: v.array(v.string()) }),
);
const manifestSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ dependencies: v.record(v.string(), v.string()) }),
);

interface AppDirectories {
  projectDirectory: string;
  /** The output of `expo export --source-maps`. */
  exportDirectory: string;
}

function listBundledPackagePaths(exportDirectory: string): string[] {
  const sourceMapNames = readdirSync(exportDirectory, { recursive: true, encoding: 'utf8' }).filter(
    (fileName) => fileName.endsWith('.map'),
  );
  if (sourceMapNames.length === 0) {
    throw new Error(
      `No source map in exportDirectory "${exportDirectory}": run "expo export" with --source-maps`,
    );
  }
  return sourceMapNames
    .map((fileName) => readFileSync(path.join(exportDirectory, fileName), 'utf8'))
    .flatMap((sourceMap) => v.parse(sourceMapSchema, sourceMap).sources)
    .flatMap((sourcePath) => PACKAGE_PATH_PATTERN.exec(sourcePath)?.[0] ?? []);
}

function listDependencyPaths(projectDirectory: string): string[] {
  const manifest = readFileSync(path.join(projectDirectory, 'package.json'), 'utf8');
  return Object.keys(v.parse(manifestSchema, manifest).dependencies).map(
    (name) => `node_modules/${name}`,
  );
}

/**
 * Returns the directory of each third-party package in the bundles, and of each direct dependency,
 * whose native code ships even when none of its JavaScript does.
 */
export function listShippedPackages({
  projectDirectory,
  exportDirectory,
}: AppDirectories): string[] {
  const packagePaths = new Set([
    ...listBundledPackagePaths(exportDirectory),
    ...listDependencyPaths(projectDirectory),
  ]);
  return [...packagePaths]
    .filter((packagePath) => !packagePath.includes(WORKSPACE_SCOPE))
    .sort()
    .map((packagePath) => path.join(projectDirectory, packagePath));
}
