/** A picture's scale, and how far its centre is from the stage's. */
export type Zoom = { scale: number; x: number; y: number };
/** The stage's size, and the picture's width over its height once that is known. */
type Stage = { width: number; height: number; aspect?: number };

export const UNZOOMED: Zoom = { scale: 1, x: 0, y: 0 };
const CLOSEST_ZOOM = 5;

/** Moves the picture, but never so far that an edge comes loose from the stage's. */
export function panned({ scale, x, y }: Zoom, dx: number, dy: number, stage: Stage): Zoom {
  "worklet";
  const { width, height, aspect = width / height } = stage;
  const slackX = Math.max(0, (Math.min(width, height * aspect) * scale - width) / 2);
  const slackY = Math.max(0, (Math.min(height, width / aspect) * scale - height) / 2);
  return {
    scale,
    x: Math.min(slackX, Math.max(-slackX, x + dx)),
    y: Math.min(slackY, Math.max(-slackY, y + dy)),
  };
}

/** Zooms within 1–5×, keeping still what lies under a point of the stage. */
export function zoomedAt(zoom: Zoom, factor: number, pointX: number, pointY: number, stage: Stage): Zoom {
  "worklet";
  const scale = Math.min(CLOSEST_ZOOM, Math.max(1, zoom.scale * factor));
  const growth = scale / zoom.scale - 1;
  const dx = (zoom.x - (pointX - stage.width / 2)) * growth;
  const dy = (zoom.y - (pointY - stage.height / 2)) * growth;
  return panned({ scale, x: zoom.x, y: zoom.y }, dx, dy, stage);
}

/** Where a released swipe leads: a quarter of the width or a flick turns one page. */
export function swipeStep(distance: number, velocity: number, width: number): -1 | 0 | 1 {
  "worklet";
  const reach = distance + velocity * 0.15;
  return Math.abs(reach) < width / 4 || reach * distance <= 0 ? 0 : reach < 0 ? 1 : -1;
}
