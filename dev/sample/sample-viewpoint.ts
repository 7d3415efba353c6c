/** The summit of Mount Tabor, facing the Upper Galilee. */
export const SAMPLE_VIEWPOINT = { latitude: 32.687, longitude: 35.39, headingDeg: 14 };
