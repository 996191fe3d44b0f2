import { courseBetween } from "@/src/lib/geo/sphere";
import type { ObjectId, ZoneRange } from "./game.types";
import type { GameObject } from "./objects";
import type { SavedGame } from "./save-format";
import type { World } from "./world";
import { INSIDE, MeasuredOutline, PROXIMITY, Zone } from "./zone";

const MAX_CLAIM_M = 10;
/** The event for arriving in each band. */
const ARRIVAL_EVENTS = ["OnNotInRange", "OnDistant", "OnProximity", "OnEnter"];

/** Moves every zone through its bands as the player walks and the script rearranges them. */
export class Zones {
  readonly all: Zone[] = [];
  /** Counts changes of band, which decide what the player can see. */
  changes = 0;
  private readonly byObject = new Map<GameObject | undefined, Zone>();
  private readonly switched = new Set<Zone>();

  constructor(private readonly world: World) {}

  add(object: GameObject) {
    const zone = new Zone(object, this.world);
    this.all.push(zone);
    this.byObject.set(object, zone);
    return zone;
  }

  of(object: GameObject | undefined) {
    return this.byObject.get(object);
  }

  /** `Active` or `Visible` has changed. A zone that is switched off is left without `OnExit`. */
  noteSwitch(object: GameObject) {
    const zone = this.of(object);
    if (!zone) return;
    if (!object.active) zone.switchOff();
    this.switched.add(zone);
  }

  /** A zone counts as opened if it is open at the end of any event, though the next one may close it. */
  reviewSwitched() {
    for (const zone of this.switched) this.review(zone);
    this.switched.clear();
  }

  /** Fires zone events until every zone agrees with the player's position. */
  evaluate() {
    const { events } = this.world;
    let entries;
    do {
      entries = events.entries;
      // One zone is left before the next is entered.
      for (const zone of this.all) while (zone.targetBand() < zone.band) this.step(zone, -1);
      for (const zone of this.all) {
        for (zone.settle(); zone.targetBand() > zone.band; zone.settle()) this.step(zone, 1);
      }
    } while (entries !== events.entries);
  }

  reviewAll() {
    for (const zone of this.all) this.review(zone);
  }

  /** "I'm here". The next evaluation enters the zone. */
  claim(object: GameObject | undefined) {
    const zone = this.of(object);
    const range = zone && this.rangeOf(zone);
    if (!zone?.seen || !range?.claimable) return;
    zone.claimedM = range.distanceM;
    const distance = `${Math.max(1, Math.round(range.distanceM))} m`;
    this.world.journal.add("note", `You said “I’m here” ${distance} from ${zone.seen.look.name}.`);
  }

  /** Whether the things in a zone are on show. */
  showsContents({ object, band }: Zone): boolean {
    if (!object.active) return false;
    const rule = object.table.get("ShowObjects");
    return rule === "Always" || (rule !== "Never" && band >= (rule === "OnProximity" ? PROXIMITY : INSIDE));
  }

  ranges(): Map<ObjectId, ZoneRange> {
    const ranges = new Map<ObjectId, ZoneRange>();
    for (const zone of this.all) {
      const range = this.rangeOf(zone);
      if (range) ranges.set(zone.object.id, range);
    }
    return ranges;
  }

  /** An open zone's look is in the heap, so only a closed one's is saved. */
  save(): SavedGame["zones"] {
    return this.all.map(({ band, claimedM, entered, open, seen }) => ({
      band,
      claimedM,
      entered,
      lastSeen: open ? undefined : seen?.look,
    }));
  }

  restore(saved: SavedGame["zones"]) {
    const objects = this.world.objects.all().filter(({ className }) => className === "Zone");
    if (objects.length !== saved.length) throw new Error("The zones and their objects differ in number");
    saved.forEach(({ lastSeen, ...state }, index) => {
      const zone = Object.assign(this.add(objects[index]!), state);
      if (lastSeen) zone.seen = { look: lastSeen, shape: new MeasuredOutline(lastSeen.points) };
      zone.keepPlace();
      zone.review();
    });
  }

  private rangeOf({ seen, open, band }: Zone): ZoneRange | undefined {
    if (!seen) return undefined;
    const { viewpoint, fix } = this.world;
    const { distanceM, bearing } = seen.shape.courseFrom(viewpoint);
    if (open ? band === INSIDE : distanceM === 0) {
      const { bearing: toLabel } = courseBetween(fix, seen.look.place);
      return { distanceM: 0, bearing: toLabel, inside: true, claimable: false };
    }
    const claimable = open && distanceM <= MAX_CLAIM_M && distanceM <= fix.accuracyM;
    return { distanceM, bearing, inside: false, claimable };
  }

  private step(zone: Zone, direction: 1 | -1) {
    const { events } = this.world;
    const band = zone.band + direction;
    zone.review();
    zone.band = band;
    if (direction < 0) zone.claimedM = 0;
    this.changes++;
    if (band === INSIDE && zone.open) this.announce(zone);
    if (direction < 0 && band === PROXIMITY) this.fire(zone, "OnExit");
    if (zone.band === band && zone.object.active) this.fire(zone, ARRIVAL_EVENTS[band]!);
    events.drain();
  }

  private fire(zone: Zone, event: string) {
    const { band, claimedM } = zone;
    if (zone.object.table.get(event) === undefined) return;
    const shape = zone.currentShape();
    this.world.events.countStep();
    this.world.events.fire(zone.object, event);
    // A handler that switches its own zone off and on again, in place, would otherwise run for ever.
    if (zone.band !== band && zone.object.active && zone.currentShape() === shape) {
      Object.assign(zone, { band, claimedM });
    }
  }

  private review(zone: Zone) {
    zone.review();
    // A hidden trigger that is revealed around the player has been entered too.
    if (zone.open && !zone.entered && zone.band === INSIDE && zone.targetBand() === INSIDE) {
      this.announce(zone);
    }
  }

  private announce(zone: Zone) {
    const name = zone.seen?.look.name ?? "";
    zone.entered = true;
    this.world.progressed = true;
    this.world.journal.add("zone", name);
    this.world.emit({ type: "entered", id: zone.object.id, name });
  }
}
