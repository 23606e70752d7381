/** `x` and `y` locate the site on BodyOutline, which faces the user like a mirror. */
export const INJECTION_SITE_OPTIONS = [
  { value: 'left_arm', label: 'Left upper arm', x: 57, y: 106 },
  { value: 'right_arm', label: 'Right upper arm', x: 183, y: 106 },
  { value: 'stomach_upper_left', label: 'Stomach, upper left', x: 96, y: 142 },
  { value: 'stomach_upper_right', label: 'Stomach, upper right', x: 144, y: 142 },
  { value: 'stomach_lower_left', label: 'Stomach, lower left', x: 96, y: 186 },
  { value: 'stomach_lower_right', label: 'Stomach, lower right', x: 144, y: 186 },
  { value: 'left_thigh', label: 'Left thigh', x: 91, y: 262 },
  { value: 'right_thigh', label: 'Right thigh', x: 149, y: 262 },
];
