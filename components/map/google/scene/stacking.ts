/** Google stacks lines among lines and markers among markers. A line's fill is one above it. */
export const LINE_LEVELS = {
  other: 0,
  travelled: 2,
  connector: 4,
  chosen: 6,
  turnArrow: 8,
} as const;

export const MARKER_LEVELS = {
  cone: 0,
  result: 1,
  origin: 1,
  dot: 2,
  label: 3,
  pin: 5,
  traveller: 6,
} as const;
