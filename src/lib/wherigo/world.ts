import type { LuaError } from "@/src/lib/lua/lua-error";
import type { LuaState, LuaValue } from "@/src/lib/lua/lua.types";
import { Clock } from "./clock";
import { Events } from "./events";
import type { Fix, GameEffect, GameHost, ObjectView } from "./game.types";
import { Journal } from "./journal";
import { createTextReader } from "./lua-values";
import { type GameObject, isThing, Objects } from "./objects";
import { type Viewpoint, viewpointAt } from "./outline";
import { samePlace } from "./places";
import { Prompts } from "./prompts";
import type { Keep, SavedGame } from "./save-format";
import { Timers } from "./timers";
import { Trail } from "./trail";
import { Zones } from "./zones";

type SavedWorld = Omit<SavedGame, "reportedErrors" | "completed" | "progress">;

/** All the state of one game that lies outside the Lua heap. Its parts reach each other through it. */
export class World {
  readonly text: (value: LuaValue) => string;
  readonly clock: Clock;
  readonly objects: Objects;
  readonly events: Events;
  readonly journal: Journal;
  readonly trail = new Trail();
  readonly zones = new Zones(this);
  readonly timers = new Timers(this);
  readonly prompts = new Prompts(this);

  viewpoint: Viewpoint;
  statusText = "";
  /** The object on show. Once it has been `listed` it is shown only while it is in a list. */
  detail?: { object: GameObject; listed: boolean };
  /** How many ZCommands have been made. */
  commandCount = 0;
  /** Zones are not looked at until `OnStart` has laid them out. */
  started = false;
  /** The current command has changed something worth saving. */
  progressed = false;
  private effects = new Map<string, GameEffect>();

  constructor(
    readonly lua: LuaState,
    host: GameHost,
    public fix: Fix,
    failed: (handler: string, error: LuaError) => void,
  ) {
    this.text = createTextReader(lua);
    this.clock = new Clock(() => host.now());
    this.objects = new Objects(lua);
    this.journal = new Journal(this.clock);
    this.events = new Events(lua, { failed, ended: () => this.started && this.zones.reviewSwitched() });
    this.viewpoint = viewpointAt(fix);
  }

  readonly looks = ({ table }: GameObject): Pick<ObjectView, "name" | "description" | "media" | "icon"> => {
    const media = this.objects.mediaIn(table.get("Media"));
    const icon = this.objects.mediaIn(table.get("Icon"));
    return {
      name: this.text(table.get("Name")),
      description: this.text(table.get("Description")),
      ...(media !== undefined && { media }),
      ...(icon !== undefined && { icon }),
    };
  };

  moveTo(fix: Fix) {
    if (!samePlace(fix, this.viewpoint.place)) this.viewpoint = viewpointAt(fix);
    this.fix = fix;
    this.trail.add(fix);
  }

  /** Whether the player may be shown an object's details. */
  isShowable(object: GameObject): boolean {
    const { className, visible, active } = object;
    if (className === "Zone" || className === "ZTask") return visible && active;
    return visible && isThing(object);
  }

  showDetail(object: GameObject) {
    this.detail = { object, listed: false };
    this.emit({ type: "screen", screen: "detail" });
  }

  /** Of equal effects in one step only the last counts, and so it is with screens. */
  emit(effect: GameEffect) {
    const key = effect.type === "screen" ? effect.type : JSON.stringify(effect);
    this.effects.delete(key);
    this.effects.set(key, effect);
  }

  save(): SavedWorld {
    const roots: LuaValue[] = [];
    const keep: Keep = (value) => roots.push(value) - 1;
    return {
      objects: this.objects.save(keep),
      zones: this.zones.save(),
      timers: this.timers.save(),
      prompts: this.prompts.save(keep),
      journal: this.journal.save(),
      trail: this.trail.save(),
      place: { lat: this.fix.lat, lon: this.fix.lon },
      detail: this.detail && { id: this.detail.object.id, listed: this.detail.listed },
      statusText: this.statusText,
      commandCount: this.commandCount,
      heap: this.lua.snapshot(roots),
    };
  }

  /** Fires no events. */
  restore(saved: SavedWorld) {
    const roots = this.lua.restore(saved.heap);
    this.objects.restore(saved.objects, roots);
    this.zones.restore(saved.zones);
    this.timers.restore(saved.timers);
    this.prompts.restore(saved.prompts, roots);
    this.journal.restore(saved.journal);
    this.trail.restore(saved.trail);
    const shown = this.objects.withId(saved.detail?.id);
    this.detail = shown && { object: shown, listed: saved.detail?.listed ?? false };
    this.statusText = saved.statusText;
    this.commandCount = saved.commandCount;
    this.started = true;
  }

  takeEffects(): GameEffect[] {
    const effects = [...this.effects.values()];
    this.effects.clear();
    return effects;
  }
}
