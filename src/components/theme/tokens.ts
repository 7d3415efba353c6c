import type { Category } from '@camera-place-labeler/contracts/category';

const SIGNAL_YELLOW = '#FFCC00';
const INK = '#121212';

export const LIGHT_COLORS = {
  background: '#FFFFFF',
  surface: '#F1F1EE',
  border: '#D6D6D1',
  text: INK,
  secondaryText: '#585854',
  accent: SIGNAL_YELLOW,
  onAccent: INK,
  /** Switches, sliders and progress bars. Yellow has too little contrast on white. */
  control: INK,
  danger: '#C01D12',
  header: SIGNAL_YELLOW,
  onHeader: INK,
  scrim: 'rgba(0, 0, 0, 0.35)',
};

export type Colors = typeof LIGHT_COLORS;

export const DARK_COLORS: Colors = {
  background: INK,
  surface: '#242422',
  border: '#41413D',
  text: '#F7F7F2',
  secondaryText: '#B9B9B2',
  accent: SIGNAL_YELLOW,
  onAccent: INK,
  control: SIGNAL_YELLOW,
  danger: '#FF8A7E',
  header: '#242422',
  onHeader: SIGNAL_YELLOW,
  scrim: 'rgba(0, 0, 0, 0.5)',
};

/** Drawn over the camera, whatever the color scheme. */
export const OVERLAY_COLORS = {
  plate: 'rgba(18, 18, 18, 0.88)',
  line: '#FFFFFF',
  lineOutline: 'rgba(18, 18, 18, 0.6)',
};

/** Each is the background of an ink pictogram. */
export const CATEGORY_COLORS: Record<Category, string> = {
  mountain: SIGNAL_YELLOW,
  city: '#F1F1EE',
  water: '#63C3F7',
  ruin: '#DDB183',
  castle: '#FF8670',
  religious: '#C3A8FF',
  monument: '#A9BAC9',
  museum: '#FF9FCB',
  reserve: '#86D66F',
  landmark: '#5FDCC6',
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const TOUCH_TARGET_SIZE = 48;
export const MAX_CONTENT_WIDTH = 600;
export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.4;
