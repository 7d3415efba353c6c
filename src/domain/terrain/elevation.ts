/** Marks a tile pixel whose elevation is unknown. */
export const NO_DATA = -32_768;
export const SEA_LEVEL_M = 0;

export const MIN_SEA_FLOOR_ELEVATION_M = -11_000;
export const MIN_LAND_ELEVATION_M = -450;
export const MAX_LAND_ELEVATION_M = 8_900;

/** Raises an end of a line of sight whose elevation is guessed, so that the guess hides nothing. */
export const UNKNOWN_ELEVATION_TOLERANCE_M = 3_000;
