export const DEFAULT_SCREEN_SIZE = { width: 390, height: 844 };

/** Phone screens, in points. */
export const SCREEN_SIZES = [
  { width: 320, height: 640 },
  { width: 360, height: 780 },
  DEFAULT_SCREEN_SIZE,
  { width: 430, height: 932 },
];
