export const DISTANCE_UNITS = ["m", "km", "ft", "mi"] as const;
export type DistanceUnit = (typeof DISTANCE_UNITS)[number];

export const METRES_PER: Record<DistanceUnit, number> = { m: 1, km: 1000, ft: 0.3048, mi: 1609.344 };

const UNIT_NAMES: Record<DistanceUnit, RegExp> = {
  m: /^(m|met(er|re)s?|metriä?)$/i,
  km: /^(km|kilomet(er|re)s?|kilometriä?)$/i,
  ft: /^(ft|foot|feet|jalkaa?)$/i,
  mi: /^(mi|miles?|mailia?)$/i,
};

/** The unit that an English or Finnish word or abbreviation names. */
export const unitNamed = (word: string): DistanceUnit | undefined =>
  DISTANCE_UNITS.find((unit) => UNIT_NAMES[unit].test(word.trim()));
