export interface Coordinates {
  latitude: number;
  longitude: number;
}

export type Axis = keyof Coordinates;

export const MAX_DEGREES: Record<Axis, number> = { latitude: 90, longitude: 180 };

function isInRange(degrees: number, axis: Axis): boolean {
  return Math.abs(degrees) <= MAX_DEGREES[axis];
}

export function areCoordinatesValid({ latitude, longitude }: Coordinates): boolean {
  return isInRange(latitude, "latitude") && isInRange(longitude, "longitude");
}

/** Parses decimal degrees with a point or a comma. Returns null if malformed or out of range. */
export function parseDegrees(text: string, axis: Axis): number | null {
  const decimalText = text.trim().replace(",", ".");
  if (!/^[+-]?(\d+\.?\d*|\.\d+)$/.test(decimalText)) return null;
  const degrees = Number(decimalText);
  return isInRange(degrees, axis) ? degrees : null;
}

export type CoordinateTexts = Record<Axis, string>;

export function parseCoordinates(texts: CoordinateTexts): Coordinates | null {
  const latitude = parseDegrees(texts.latitude, "latitude");
  const longitude = parseDegrees(texts.longitude, "longitude");
  return latitude === null || longitude === null ? null : { latitude, longitude };
}

/** The inverse of `parseCoordinates`. Five decimals are about one metre. */
export function toCoordinateTexts({ latitude, longitude }: Coordinates): CoordinateTexts {
  return { latitude: latitude.toFixed(5), longitude: longitude.toFixed(5) };
}

/** Formats as "52.37° N, 4.90° E". */
export function formatCoordinates({ latitude, longitude }: Coordinates): string {
  const northSouth = `${Math.abs(latitude).toFixed(2)}° ${latitude < 0 ? "S" : "N"}`;
  const eastWest = `${Math.abs(longitude).toFixed(2)}° ${longitude < 0 ? "W" : "E"}`;
  return `${northSouth}, ${eastWest}`;
}
