/** The drawn landscape that replaces the camera. It is daylight in either color scheme. */
export const TERRAIN_COLORS = {
  zenith: '#5C9FD6',
  sky: '#A9D0EA',
  horizon: '#F6F0DE',
  /** From the farthest ridge to the nearest: haze pales a ridge and turns it blue. */
  ridges: ['#C2D2DC', '#8FAEC2', '#5F8A9E', '#3F6C72', '#2C5148'],
};
