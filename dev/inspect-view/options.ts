import { statSync } from 'node:fs';
import path from 'node:path';

import { type Language, LANGUAGES } from '@camera-place-labeler/contracts/language';
import { Command, InvalidArgumentError, Option } from 'commander';

import { DEFAULT_EYE_HEIGHT_M } from '@/domain/scene/viewpoint';
import {
  DEFAULT_MAX_DISTANCE_M,
  DISTANCE_LIMIT_M,
  DISTANCE_UNITS,
  type DistanceUnit,
  LABEL_ORDERS,
  type LabelOrder,
} from '@/domain/settings/settings';

export interface InspectOptions {
  dataDirectory: string;
  latitude: number;
  longitude: number;
  eyeHeightM: number;
  maxDistanceKm: number;
  headingDeg: number;
  pitchDeg: number;
  rollDeg: number;
  viewportWidth: number;
  viewportHeight: number;
  horizontalFovDeg?: number;
  fontScale: number;
  language: Language;
  unit: DistanceUnit;
  labelOrder: LabelOrder;
}

function createNumberOption(
  name: string,
  description: string,
  [minimum, maximum]: [number, number],
) {
  return new Option(`--${name} <number>`, description).argParser((text) => {
    const value = text.trim() === '' ? NaN : Number(text);
    if (!(value >= minimum && value <= maximum)) {
      throw new InvalidArgumentError(`Expected a number from ${minimum} to ${maximum}.`);
    }
    return value;
  });
}

function parseDataDirectory(directory: string): string {
  const geonamesPath = path.resolve(directory, 'geonames');
  if (!statSync(geonamesPath, { throwIfNoEntry: false })?.isDirectory()) {
    throw new InvalidArgumentError(`Expected the directory "${geonamesPath}" to exist.`);
  }
  return path.resolve(directory);
}

export function createInspectCommand(): Command {
  const options = [
    new Option('--data-directory <directory>', 'holds geonames/ and terrarium/')
      .argParser(parseDataDirectory)
      .makeOptionMandatory(),
    createNumberOption('latitude', 'degrees north', [-90, 90]).makeOptionMandatory(),
    createNumberOption('longitude', 'degrees east', [-180, 180]).makeOptionMandatory(),
    createNumberOption('eye-height-m', 'above the ground', [0, 1000]).default(DEFAULT_EYE_HEIGHT_M),
    createNumberOption('max-distance-km', 'farthest place', [
      0.001,
      DISTANCE_LIMIT_M / 1000,
    ]).default(DEFAULT_MAX_DISTANCE_M / 1000),
    createNumberOption('heading-deg', 'clockwise from true north', [-360, 360]).default(0),
    createNumberOption('pitch-deg', 'positive upward', [-90, 90]).default(0),
    createNumberOption('roll-deg', 'positive clockwise', [-360, 360]).default(0),
    createNumberOption('viewport-width', 'in dp', [100, 10_000]).default(390),
    createNumberOption('viewport-height', 'in dp', [100, 10_000]).default(844),
    createNumberOption('horizontal-fov-deg', "by default, that of the app's camera", [1, 179]),
    createNumberOption('font-scale', "the system's text size", [0.5, 4]).default(1),
    new Option('--language <code>', 'of names and units').choices(LANGUAGES).default('en'),
    new Option('--unit <unit>', 'of distances').choices(DISTANCE_UNITS).default('km'),
    new Option('--label-order <order>', 'label priority').choices(LABEL_ORDERS).default('nearest'),
  ];
  const command = new Command('npm run --silent inspect-view --').description(
    'Prints, as JSON, what the app would show from a position.',
  );
  for (const option of options) {
    command.addOption(option);
  }
  return command;
}
