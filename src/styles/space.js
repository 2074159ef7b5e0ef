export const space = {
  xs: 4,
  s: 8,
  m: 12,
  l: 16,
  xl: 24,
  xxl: 32,
  corner: 3,
  /** The least size of anything that can be tapped. */
  target: 48
}
