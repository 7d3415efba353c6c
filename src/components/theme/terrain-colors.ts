/** The drawn landscape that replaces the camera. It is daylight in either color scheme. */
export const TERRAIN_COLORS = {
  zenith: '#5C9FD6',
  sky: '#A9D0EA',
  horizon: '#F6F0DE',
  haze: '#E9F2D0',
  /** From the farthest ridge to the nearest: haze pales a ridge and turns it blue. */
  ridges: ['#B9CBE6', '#7899C4', '#3C6A90', '#1F5258', '#143A2E'],
};
