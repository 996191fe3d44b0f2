const half = (angle, letters, width) => {
  const m = Math.round(Math.abs(angle) * 60000);
  const degrees = String(Math.floor(m / 60000)).padStart(width, "0");
  return `${letters[angle < 0 ? 1 : 0]} ${degrees}° ${((m % 60000) / 1000).toFixed(3).padStart(6, "0")}`;
};
const dmm = ({ lat, lon }) => `${half(lat, "NS", 2)} ${half(lon, "EW", 3)}`;

/** A solved formula in a few characters: its coordinate, or its error's code. */
export function outcomeOf(result) {
  if (result.ok) return dmm(result.coordinate);
  return result.error.code === "unset" ? `unset:${result.error.letters.join("")}` : result.error.code;
}
