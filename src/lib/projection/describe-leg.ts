import { nearestCompassPoint } from "./compass-points";
import type { Leg } from "./read-leg";

export const shortNumber = (value: number): string => String(Number(value.toFixed(4)));

/** "187.44 m at 30.73°", or as much of it as is known. */
export function describeLeg({ bearing, distance, text }: Leg): string | undefined {
  const far = distance.status === "ok" ? `${shortNumber(distance.value)} ${text.unit}` : undefined;
  const way = bearing.status === "ok" ? `${shortNumber(bearing.value)}°` : undefined;
  return far && way ? `${far} at ${way}` : (far ?? way);
}

/** The picture in words. */
export function describePlot(leg: Leg, active: number, legCount: number, ringLabel: string): string {
  const { bearing, distance } = leg;
  const point = bearing.status === "ok" ? `, towards ${nearestCompassPoint(bearing.value)}` : "";
  const shape = leg.course ? "An arrow of" : distance.status === "ok" ? "A circle of" : "A ray at";
  const drawn = describeLeg(leg);
  return [
    "Compass plot, north up.",
    legCount > 1 && `Leg ${active + 1} of ${legCount}.`,
    drawn ? `${shape} ${drawn}${point}.` : "No bearing or distance yet.",
    `Rings are ${ringLabel} apart.`,
  ]
    .filter(Boolean)
    .join(" ");
}
