import { rm } from 'node:fs/promises';
import path from 'node:path';

import { buildPacks } from '@camera-place-labeler/pack-builder/build-packs';

import type { HostedData } from './data-host';
import { writeSampleSources } from '../sample/write-sample';

interface PreparationOptions {
  /** Source files. Defaults to the sample, written into `outputDirectory`. */
  dataDirectory?: string;
  /** Emptied first, so that no pack of other sources stays in the catalog. */
  outputDirectory: string;
}

/** Runs the pack builder on the source files. */
export async function prepareHostedData(options: PreparationOptions): Promise<HostedData> {
  const { outputDirectory, dataDirectory = path.join(outputDirectory, 'sample') } = options;
  const packDirectory = path.join(outputDirectory, 'packs');

  await rm(outputDirectory, { recursive: true, force: true });
  if (options.dataDirectory === undefined) {
    await writeSampleSources(dataDirectory);
  }
  await buildPacks({ dataDirectory, outputDirectory: packDirectory });
  return { dataDirectory, packDirectory };
}
