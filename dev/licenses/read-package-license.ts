import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import * as v from 'valibot';

import type { LicensedPackage } from '@/features/about/license-group';

const LICENSE_FILE_PATTERN = /^(?:licen[cs]e|copying|notice)[\w.-]*$/i;
const SOURCE_FILE_PATTERN = /\.(?:js|d\.ts)$/;
// The lookahead skips the wording of the licenses themselves, and Apache's "[yyyy]" template.
const COPYRIGHT_LINE_PATTERN = /Copyright (?!Holder|License|[a-z[{]).*/g;

const manifestSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    name: v.string(),
    license: v.string(),
    author: v.fallback(v.union([v.string(), v.object({ name: v.string() })]), ''),
  }),
);

export interface PackageLicense extends LicensedPackage {
  licenseIds: string[];
}

function readCopyrightLines(packageDirectory: string, filePattern: RegExp): string[] {
  return readdirSync(packageDirectory, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => filePattern.test(filePath) && !filePath.includes('node_modules'))
    .sort()
    .map((filePath) => readFileSync(path.join(packageDirectory, filePath), 'utf8'))
    .flatMap((text) => text.match(COPYRIGHT_LINE_PATTERN) ?? [])
    .map((line) => line.trim());
}

/** Without a line in a license file, the author is credited, or else the source headers' owner. */
function findCreditLines(packageDirectory: string, authorName: string): string[] {
  const licenseLines = readCopyrightLines(packageDirectory, LICENSE_FILE_PATTERN);
  if (licenseLines.length > 0) {
    return licenseLines;
  }
  return authorName
    ? [`By ${authorName}`]
    : readCopyrightLines(packageDirectory, SOURCE_FILE_PATTERN);
}

export function readPackageLicense(packageDirectory: string): PackageLicense {
  const manifestPath = path.join(packageDirectory, 'package.json');
  const manifest = v.safeParse(manifestSchema, readFileSync(manifestPath, 'utf8'));
  if (!manifest.success) {
    throw new Error(`Invalid manifest "${manifestPath}": ${v.summarize(manifest.issues)}`);
  }

  const { name, license, author } = manifest.output;
  const authorName = typeof author === 'string' ? author : author.name;
  return {
    name,
    licenseIds: license.replace(/[()]/g, '').split(/ (?:AND|OR) /),
    copyrightLines: findCreditLines(packageDirectory, authorName),
  };
}
