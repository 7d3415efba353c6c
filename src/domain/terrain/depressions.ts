import type { BoundingBox } from '../geometry/bounding-box';

/** An area in which land or a lake surface lies below sea level. */
export interface Depression extends BoundingBox {
  /** The lowest surface in the box. Anything lower in a tile is a lake bed or sea floor. */
  floorM: number;
}

type DepressionRow = [west: number, south: number, east: number, north: number, floorM: number];

// A tile does not say whether a negative value is land or sea floor, so the depressions are listed.
// The table is model-labelled. A box includes open sea only where floorM is too shallow to matter.
const DEPRESSION_ROWS: DepressionRow[] = [
  // Asia
  [35.12, 30.3, 35.85, 33.05, -440], // Jordan Rift Valley
  [44.0, 36.4, 55.5, 50.5, -28], // Caspian Sea and Caspian Depression
  [51.55, 43.2, 52.1, 43.75, -132], // Karagiye
  [56.3, 40.5, 58.8, 42.6, -81], // Akchakaya and Sarygamysh
  [88.2, 42.3, 90.3, 43.1, -155], // Turpan
  [139.93, 39.9, 140.07, 40.1, -4], // Hachirogata
  // Africa
  [24.3, 28.5, 29.3, 30.6, -135], // Qattara, Siwa and Jaghbub
  [30.0, 28.9, 31.15, 29.7, -60], // Faiyum and Wadi El Rayan
  [30.0, 30.2, 30.6, 30.6, -24], // Wadi El Natrun
  [19.2, 29.4, 20.3, 30.1, -47], // Sabkhat Ghuzayyil
  [5.6, 33.6, 8.4, 34.7, -40], // Chott Melrhir and Chott el Gharsa
  [-12.95, 27.45, -12.6, 27.8, -55], // Sebkha Tah
  [39.9, 13.0, 40.7, 14.55, -130], // Danakil, north
  [40.7, 12.9, 41.2, 14.0, -130], // Danakil, south
  [42.25, 11.6, 42.48, 11.8, -157], // Lake Assal
  // Europe
  [3.3, 51.2, 9.8, 54.1, -7], // Dutch and German polders
  [-0.4, 52.2, 0.6, 52.8, -3], // The Fens
  [11.8, 44.5, 12.4, 45.3, -4], // Po delta
  // The Americas
  [-117.3, 35.8, -116.5, 36.8, -86], // Death Valley
  [-116.4, 32.1, -115.2, 33.8, -72], // Salton Trough and Laguna Salada
  [-121.8, 37.8, -121.3, 38.3, -7], // Sacramento-San Joaquin delta
  [-71.95, 18.3, -71.3, 18.6, -46], // Lake Enriquillo
  [-80.85, -6.2, -80.5, -5.9, -34], // Bayovar
  [-65.9, -40.6, -64.8, -40.1, -73], // Gran Bajo del Gualicho
  [-64.1, -42.72, -63.75, -42.58, -42], // Salinas of the Valdes Peninsula
  [-68.9, -49.8, -68.0, -49.3, -105], // Gran Bajo de San Julian
  // Australia
  [136.3, -29.6, 138.5, -27.4, -16], // Lake Eyre
];

export const DEPRESSIONS: Depression[] = DEPRESSION_ROWS.map(
  ([west, south, east, north, floorM]) => ({ west, south, east, north, floorM }),
);
