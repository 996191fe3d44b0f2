import type {
  GameCommand,
  GameEffect,
  GameStep,
  GameView,
  ListName,
  ObjectId,
  ObjectView,
  Prompt,
} from "@/src/lib/wherigo/game.types";
import { withList } from "./play.store";
import type { PlayState } from "./play.types";

const LISTS = { locations: "zones", items: "items", inventory: "inventory", tasks: "tasks" } as const;
/** What a timer shows again within this time is a countdown, a slide show or a reminder, and no news. */
const REPEAT_MS = 10_000;
const FARTHER_THAN_ANYWHERE_M = 1e8;

/** What a player would notice in a list. A zone that only moves, or is walked into, is no news. */
const entriesOf = (view: GameView, list: ListName): string[] =>
  view[LISTS[list]]
    .filter((object) => !("open" in object) || object.open)
    .map((object) => `${object.id} ${object.name} ${"complete" in object && object.complete}`);

function changedLists(before: GameView | undefined, after: GameView) {
  return (Object.keys(LISTS) as ListName[]).filter((list) => {
    if (before?.[LISTS[list]] === after[LISTS[list]]) return false;
    const entries = entriesOf(after, list);
    return entries.length > 0 && entries.join() !== (before && entriesOf(before, list).join());
  });
}

/** An object that the player can look at: one that is visible now, or a zone that once was. */
export const objectById = (view: GameView, id: ObjectId | undefined): ObjectView | undefined =>
  id === undefined
    ? undefined
    : (view.zones.find((zone) => zone.id === id) ?? (view.detail?.id === id ? view.detail : undefined));

const closedInStep = (id: ObjectId | undefined, before: GameView | undefined, after: GameView) =>
  id !== undefined &&
  before?.zones !== after.zones &&
  !!before?.zones.some((zone) => zone.id === id && zone.open) &&
  !after.zones.some((zone) => zone.id === id && zone.open);

const isListed = (view: GameView | undefined, id: ObjectId | undefined) =>
  !!view && [view.items, view.inventory].some((things) => things.some((thing) => thing.id === id));

/** A command's type, or "beat" for a tick after which a timer is still running. */
export type StepCause = GameCommand["type"] | "beat";

const controlsOf = (prompt: Prompt | undefined) =>
  prompt &&
  (prompt.kind === "text" ? "" : (prompt.kind === "choice" ? prompt.choices : prompt.buttons).join("\n"));

/** A timer that replaces its prompt again and again must neither trap the player nor wipe what they type. */
function promptAfter(state: PlayState, prompt: Prompt | undefined, cause?: StepCause): Partial<PlayState> {
  const now = Date.now();
  const repeated =
    cause === "beat" &&
    now - state.promptAt < REPEAT_MS &&
    controlsOf(prompt) === controlsOf(state.view?.prompt);
  return {
    promptAt: now,
    promptAside: repeated && state.promptAside,
    promptCalls: state.promptCalls + Number(!!prompt && !repeated),
    draft: cause !== "answer" && prompt?.kind === "text" ? state.draft : "",
  };
}

/** Nor may a timer that keeps showing one screen drag the player back to it. */
function screenAfter(
  state: PlayState,
  { screen }: Extract<GameEffect, { type: "screen" }>,
  { detail }: GameView,
  cause?: StepCause,
): Partial<PlayState> {
  const screenCall = { key: screen === "detail" ? `${detail?.id}` : screen, at: Date.now() };
  const last = state.screenCall;
  if (cause === "beat" && last?.key === screenCall.key && screenCall.at - last.at < REPEAT_MS)
    return { screenCall };
  if (screen === "main") return { screenCall, detailId: undefined };
  const shown =
    screen === "detail"
      ? { detailId: detail?.id, chosenId: detail?.place ? detail.id : state.chosenId }
      : withList(state, screen);
  return { ...shown, screenCall, sheetCalls: state.sheetCalls + 1 };
}

/** How the sheet and the prompt follow a step of the game. */
export function panelAfter(state: PlayState, { view, effects }: GameStep, cause?: StepCause): PlayState {
  const before = state.view;
  let next: PlayState = { ...state, view };

  const leftTheLists = isListed(before, next.detailId) && !isListed(view, next.detailId);
  if (leftTheLists || closedInStep(next.detailId, before, view) || !objectById(view, next.detailId))
    next.detailId = undefined;
  if (closedInStep(next.chosenId, before, view)) next.chosenId = undefined;

  for (const effect of effects) {
    if (effect.type === "entered" && effect.id === next.chosenId) next.chosenId = undefined;
    if (effect.type === "screen") next = { ...next, ...screenAfter(next, effect, view, cause) };
  }

  const inView = next.detailId === undefined ? next.list : undefined;
  const marked = [...new Set([...next.marked, ...changedLists(before, view)])].filter(
    (list) => list !== inView && view[LISTS[list]].length > 0,
  );
  if (marked.join() !== next.marked.join()) next.marked = marked;

  return view.prompt?.id === before?.prompt?.id
    ? next
    : { ...next, ...promptAfter(state, view.prompt, cause) };
}

/** A list in the order that the sheet shows it: open places by distance, then closed ones; tasks to do, then done. */
export function listedObjects(view: GameView, list: ListName): readonly ObjectView[] {
  if (list === "tasks") return [...view.tasks].sort((a, b) => Number(a.complete) - Number(b.complete));
  if (list !== "locations") return view[list];
  return view.zones
    .map((zone) => ({
      zone,
      rank: (view.ranges.get(zone.id)?.distanceM ?? 0) + (zone.open ? 0 : FARTHER_THAN_ANYWHERE_M),
    }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ zone }) => zone);
}
