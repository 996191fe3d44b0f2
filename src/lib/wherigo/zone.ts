import type { Coordinate } from "@/src/lib/geo/coordinate";
import type { Course } from "@/src/lib/geo/sphere";
import type { ZoneView } from "./game.types";
import type { GameObject } from "./objects";
import { centreOf, courseToOutline, type Outline, outlineOf, type Viewpoint } from "./outline";
import { hasCorners, readCorners, readPlace, samePlace } from "./places";
import { sameData } from "./same-data";
import type { World } from "./world";

/** From far to near; a zone's band is an index into this. */
export const ZONE_STATES = ["NotInRange", "Distant", "Proximity", "Inside"] as const;
const NOT_IN_RANGE = 0;
const DISTANT = 1;
export const PROXIMITY = 2;
export const INSIDE = 3;

/** A band is entered at once but left only this far beyond its edge, so that GPS jitter fires no events. */
const LEAVING_MARGIN_M = 5;

/** A zone as the player last saw it. */
type ZoneLook = Pick<ZoneView, "name" | "description" | "media" | "icon" | "place" | "points" | "proximityM">;

/** An outline that remembers its last measurement. */
export class MeasuredOutline {
  readonly outline: Outline;
  private from?: Viewpoint;
  private course?: Course;

  constructor(points: readonly Coordinate[]) {
    this.outline = outlineOf(points);
  }

  courseFrom(viewpoint: Viewpoint): Course {
    if (!this.course || this.from !== viewpoint) {
      this.course = courseToOutline(viewpoint, this.outline);
      this.from = viewpoint;
    }
    return this.course;
  }
}

/** One zone: where the script has put it, how near the player is, and what the player has seen of it. */
export class Zone {
  band = NOT_IN_RANGE;
  /** How far outside the player stood on saying "I'm here". The zone reaches that much farther until it is left. */
  claimedM = 0;
  entered = false;
  /** Active, visible and somewhere, as of the end of the last event. */
  open = false;
  /** Unset until the zone has been open. It stops changing when the zone closes, so a hidden trigger stays hidden. */
  seen?: { look: ZoneLook; shape: MeasuredOutline };

  private shape?: MeasuredOutline;
  private settledShape?: MeasuredOutline;
  private proximityM = 0;
  private distantM = -1;
  private readAt = -1;
  private lookedAt = -1;

  constructor(
    readonly object: GameObject,
    private readonly world: World,
  ) {}

  /** Unset for a zone that is nowhere. It is the same object until the zone moves. */
  currentShape(): MeasuredOutline | undefined {
    const { events, lua } = this.world;
    // Scripts also change points in place, which no metatable sees, so they are read again after any event.
    if (this.readAt === events.entries && !events.running) return this.shape;
    this.readAt = events.entries;
    const { table } = this.object;
    this.proximityM = lua.toNumber(table.get("ProximityRange")) ?? 0;
    this.distantM = lua.toNumber(table.get("DistanceRange")) ?? -1;

    if (this.shape && hasCorners(table, this.shape.outline.points)) return this.shape;
    const points = readCorners(lua, table);
    const before = this.shape?.outline.points ?? [];
    if (points.length !== before.length || points.some((point, at) => !samePlace(point, before[at]))) {
      if (this.shape) this.claimedM = 0;
      this.shape = points.length > 0 ? new MeasuredOutline(points) : undefined;
    }
    return this.shape;
  }

  /** The band that the player's position calls for. */
  targetBand(): number {
    const shape = this.object.active ? this.currentShape() : undefined;
    if (!shape) return NOT_IN_RANGE;
    const { distanceM } = shape.courseFrom(this.world.viewpoint);
    const { band } = this;
    if (distanceM <= (band === INSIDE ? LEAVING_MARGIN_M : 0) + this.claimedM) return INSIDE;
    if (distanceM < this.proximityM + (band >= PROXIMITY ? LEAVING_MARGIN_M : 0)) return PROXIMITY;
    const inRange = this.distantM < 0 || distanceM < this.distantM + (band >= DISTANT ? LEAVING_MARGIN_M : 0);
    return inRange ? DISTANT : NOT_IN_RANGE;
  }

  /**
   * A zone that has just been switched on or moved was not approached. Cartridges put one around the player and
   * take `OnDistant` to mean "walked away", so it starts as distant, with no event, if the player is nearer than
   * that or if its range has no end.
   */
  settle() {
    const before = this.settledShape;
    this.keepPlace();
    if (!this.settledShape || this.settledShape === before || this.band !== NOT_IN_RANGE) return;
    if (this.distantM < 0 || this.targetBand() > DISTANT) this.band = DISTANT;
  }

  switchOff() {
    this.band = NOT_IN_RANGE;
    this.claimedM = 0;
    this.settledShape = undefined;
  }

  /** Takes the zone to have been in place all along. */
  keepPlace() {
    this.settledShape = this.object.active ? this.currentShape() : undefined;
  }

  /** `OriginalPoint`, unless the script moved the points and left it behind. */
  labelPlace(): Coordinate | undefined {
    const outline = this.currentShape()?.outline;
    if (!outline) return undefined;
    const original = readPlace(this.world.lua, this.object.table.get("OriginalPoint"));
    return original && isAmong(original, outline.points) ? original : centreOf(outline);
  }

  /** Brings `open` and `seen` up to date. Only between events. */
  review() {
    const { events, looks } = this.world;
    if (this.lookedAt === events.entries) return;
    this.lookedAt = events.entries;
    const shape = this.object.active && this.object.visible ? this.currentShape() : undefined;
    const place = shape && this.labelPlace();
    this.open = place !== undefined;
    if (!shape || !place) return;
    const look: ZoneLook = {
      ...looks(this.object),
      place,
      points: shape.outline.points,
      proximityM: this.proximityM > 0 ? Math.min(this.proximityM, Number.MAX_VALUE) : 0,
    };
    if (this.seen?.shape !== shape || !sameData(this.seen.look, look)) this.seen = { look, shape };
  }
}

/** About 10 m of latitude. */
const LABEL_SLACK_DEGREES = 0.0001;

/** Whether a place lies within the bounding box of some points, give or take a little. */
function isAmong({ lat, lon }: Coordinate, points: readonly Coordinate[]) {
  const slack = LABEL_SLACK_DEGREES;
  let [north, south, east, west] = [false, false, false, false];
  for (const point of points) {
    north ||= point.lat >= lat - slack;
    south ||= point.lat <= lat + slack;
    east ||= point.lon >= lon - slack;
    west ||= point.lon <= lon + slack;
  }
  return north && south && east && west;
}
