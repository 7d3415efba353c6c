export const MILES_PER_KILOMETER = 0.621371;
export const METERS_PER_FOOT = 0.3048;
