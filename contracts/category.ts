export const CATEGORIES = [
  'mountain',
  'city',
  'water',
  'ruin',
  'castle',
  'religious',
  'monument',
  'museum',
  'reserve',
  'landmark',
] as const;

export type Category = (typeof CATEGORIES)[number];
