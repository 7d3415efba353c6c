import path from 'node:path';

import { Command, InvalidArgumentError } from 'commander';

export interface CommandOptions {
  /** Undefined when the command names no country. */
  regionIds?: string[];
  dataDirectory: string;
  outputDirectory: string;
  cacheDirectory?: string;
  download?: true;
  geonamesUrl: string;
  naturalEarthUrl: string;
  wikidata?: true;
  wikidataApiUrl: string;
  wikidataSparqlUrl: string;
  contact?: string;
  translateUrl?: string;
}

const HELP_FOOTER = `
Environment:
  LIBRETRANSLATE_API_KEY  the key for --translate-url, if the server needs one

Example:
  npm run build-packs -- --download --data-directory data --output-directory packs CH LI`;

/** npm runs scripts in the repository root; INIT_CWD is where the user typed the command. */
function parsePath(value: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', value);
}

function parseUrl(value: string): string {
  if (!/^https?:\/\/[^?#]+$/.test(value) || !URL.canParse(value)) {
    throw new InvalidArgumentError('Expected an http or https URL without a query.');
  }
  return value.replace(/\/+$/, '');
}

function appendCountryCode(value: string, countryCodes: string[] = []): string[] {
  if (!/^[a-z]{2}$/i.test(value)) {
    throw new InvalidArgumentError('Expected a two-letter country code, such as CH.');
  }
  return [...countryCodes, value.toUpperCase()];
}

function createCommand(): Command {
  return new Command('npm run build-packs --')
    .description('Builds one SQLite pack of places for each country, and their catalog.')
    .argument('[country...]', 'two-letter codes (default: every country)', appendCountryCode)
    .requiredOption('--data-directory <directory>', 'holds geonames/ and natural-earth/', parsePath)
    .requiredOption('--output-directory <directory>', 'receives the packs and catalog', parsePath)
    .option('--download', 'first fetch new and changed sources into the data directory')
    .option(
      '--geonames-url <url>',
      'dump directory for --download',
      parseUrl,
      'https://download.geonames.org/export/dump',
    )
    .option(
      '--natural-earth-url <url>',
      'GeoJSON directory for --download',
      parseUrl,
      'https://raw.githubusercontent.com/nvkelso/natural-earth-vector/master/geojson',
    )
    .option('--wikidata', 'add names, article titles and descriptions from Wikidata')
    .option('--contact <contact>', 'your URL or e-mail address, which Wikidata requires')
    .option(
      '--wikidata-api-url <url>',
      'MediaWiki API for --wikidata',
      parseUrl,
      'https://www.wikidata.org/w/api.php',
    )
    .option(
      '--wikidata-sparql-url <url>',
      'query service for --wikidata',
      parseUrl,
      'https://query.wikidata.org/sparql',
    )
    .option(
      '--translate-url <url>',
      'translate missing texts on this LibreTranslate server',
      parseUrl,
    )
    .option(
      '--cache-directory <directory>',
      'keeps Wikidata and translation results (default: cache/ in the data directory)',
      parsePath,
    )
    .addHelpText('after', HELP_FOOTER);
}

/** Prints the help or a usage error and exits, or returns the options. */
export function parseCommandLine(argv: string[]): CommandOptions {
  const command = createCommand().parse(argv);
  const options = command.opts<CommandOptions>();
  if (options.wikidata && !options.contact) {
    command.error("error: option '--wikidata' requires option '--contact <contact>'");
  }
  const [countryCodes] = command.processedArgs as [string[]];
  return { ...options, regionIds: countryCodes.length > 0 ? countryCodes : undefined };
}
