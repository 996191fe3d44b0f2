import type { LuaValue } from "@/src/lib/lua/lua.types";
import type { MediaId, Prompt } from "./game.types";
import { bytesOf, fieldOf, isTable, listOf } from "./lua-values";
import type { GameObject } from "./objects";
import { sameData } from "./same-data";
import type { Keep, SavedGame } from "./save-format";
import type { World } from "./world";

/**
 * A callback that ignores its argument shows its next message when it is cancelled, which cancels another, and
 * so on. After this many links the displaced callback is not run.
 */
const MAX_CANCELLATION_CHAIN = 3;

interface Page {
  text: string;
  media?: MediaId;
}

/** Its `Action` runs when the player has read it. */
type DialogPage = Page & { action: LuaValue };

interface OpenPrompt {
  shown: Prompt;
  /** The pages of a dialog that follow the one shown. */
  laterPages: DialogPage[];
  action?: LuaValue;
  /** A message's callback, or an input's ZInput. */
  receiver: LuaValue;
  /** What each choice delivers: the script's own value, not the text made from it. */
  values: LuaValue[];
}

const looksAlike = (a: Prompt, b: Prompt) => sameData({ ...a, id: 0 }, { ...b, id: 0 });

/** The one slot for a message, dialog or input. A new prompt displaces the open one. */
export class Prompts {
  private open?: OpenPrompt;
  /** Prompts that wait behind what `OnRestore`, `OnSync` or an `Action` showed. The last returns first. */
  private held: OpenPrompt[] = [];
  private lastId = 0;
  private cancellationChain = 0;

  constructor(private readonly world: World) {}

  get current(): Prompt | undefined {
    return this.open?.shown;
  }

  showMessage(options: LuaValue) {
    const labels = listOf(fieldOf(options, "Buttons")).slice(0, 2);
    const buttons = labels.length > 0 ? labels.map((label) => this.world.text(label) || "OK") : ["OK"];
    const shown: Prompt = { id: ++this.lastId, kind: "message", ...this.pageOf(options), buttons };
    this.show({ shown, laterPages: [], receiver: fieldOf(options, "Callback"), values: [] });
  }

  showDialog(pages: LuaValue) {
    this.showPages(listOf(pages).map((page) => ({ ...this.pageOf(page), action: fieldOf(page, "Action") })));
  }

  showInput({ table }: GameObject) {
    const type = table.get("InputType");
    const choices = type === "MultipleChoice" ? listOf(table.get("Choices")) : [];
    const values = type === "TrueFalse" ? [true, false] : choices;
    const labelOf = (value: LuaValue) =>
      typeof value === "boolean" ? (value ? "True" : "False") : this.world.text(value);
    const question = { id: ++this.lastId, ...this.pageOf(table) };
    const shown: Prompt =
      values.length > 0
        ? { ...question, kind: "choice", choices: values.map(labelOf) }
        : { ...question, kind: "text" };
    this.show({ shown, laterPages: [], receiver: table, values });
  }

  /** Takes the open prompt away unanswered. A message's callback then gets nil; an input gets nothing. */
  displace() {
    const { open, cancellationChain } = this;
    const { events, journal } = this.world;
    if (!open) return;
    this.open = undefined;
    journal.markReplaced();
    for (const { text, media } of open.laterPages) {
      journal.add("message", text, media);
      journal.markReplaced();
    }
    if (open.shown.kind !== "message" || !open.receiver) return;
    if (cancellationChain >= MAX_CANCELLATION_CHAIN) return;
    events.post(() => {
      this.cancellationChain = cancellationChain + 1;
      events.call("Callback", open.receiver, undefined);
      this.cancellationChain = 0;
    });
  }

  /** False if the prompt is gone already, or the answer is not one that it takes. */
  answer(promptId: number, answer: number | string): boolean {
    const { open } = this;
    const { events, journal, objects } = this.world;
    if (open?.shown.id !== promptId) return false;
    const { shown } = open;
    const labels =
      shown.kind === "text" ? undefined : shown.kind === "choice" ? shown.choices : shown.buttons;
    // Phone keyboards add a space after a word, and some write Ä as two characters.
    const typed = !labels && typeof answer === "string" ? answer.trim().normalize("NFC") : undefined;
    const label = typeof answer === "number" ? labels?.[answer] : typed;
    if (label === undefined) return false;

    this.open = undefined;
    if (shown.kind !== "message" || shown.buttons.length > 1) journal.add("answer", label);
    if (shown.kind === "message") {
      this.showPages(open.laterPages);
      if (open.action) this.hold();
      events.call("Action", open.action);
      events.call("Callback", open.receiver, `Button${Number(answer) + 1}`);
    } else {
      const value = typeof answer === "number" ? open.values[answer] : bytesOf(label);
      events.fire(objects.receiver(open.receiver, "OnGetInput"), "OnGetInput", value);
    }
    return true;
  }

  /** Puts the open prompt out of reach of the next event. */
  hold() {
    if (this.open) this.held.push(this.open);
    this.open = undefined;
  }

  /** Brings a held prompt back if the slot is free. One that has been asked again is not asked twice. */
  release() {
    const { current } = this;
    if (this.held.length === 0) return;
    if (!current) this.open = this.held.pop();
    // A held message may look the same and yet lead somewhere else.
    const leadsOn = (held: OpenPrompt) =>
      held.shown.kind === "message" && (held.receiver || held.action || held.laterPages.length > 0);
    if (current) this.held = this.held.filter((held) => leadsOn(held) || !looksAlike(held.shown, current));
  }

  save(keep: Keep): SavedGame["prompts"] {
    const stack = [...this.held, ...(this.open ? [this.open] : [])].map((prompt) => ({
      ...prompt,
      laterPages: prompt.laterPages.map((page) => ({ ...page, action: keep(page.action) })),
      action: keep(prompt.action),
      receiver: keep(prompt.receiver),
      values: prompt.values.map(keep),
    }));
    return { stack, lastId: this.lastId };
  }

  /** Every saved prompt comes back held. */
  restore({ stack, lastId }: SavedGame["prompts"], roots: readonly LuaValue[]) {
    this.lastId = lastId;
    this.held = stack.map((prompt) => ({
      ...prompt,
      laterPages: prompt.laterPages.map((page) => ({ ...page, action: roots[page.action] })),
      action: roots[prompt.action],
      receiver: roots[prompt.receiver],
      values: prompt.values.map((index) => roots[index]),
    }));
  }

  private pageOf(source: LuaValue): Page {
    const text = this.world.text(isTable(source) ? source.get("Text") : source);
    const media = this.world.objects.mediaIn(fieldOf(source, "Media"));
    return media === undefined ? { text } : { text, media };
  }

  private showPages([first, ...laterPages]: DialogPage[]) {
    if (!first) return;
    const { action, ...page } = first;
    const shown: Prompt = { id: ++this.lastId, kind: "message", ...page, buttons: ["OK"] };
    this.show({ shown, laterPages, action, receiver: undefined, values: [] });
  }

  private show(prompt: OpenPrompt) {
    const { kind, text, media } = prompt.shown;
    const isRepeat = this.open?.laterPages.length === 0 && looksAlike(this.open.shown, prompt.shown);
    this.displace();
    this.open = prompt;
    if (!isRepeat) this.world.journal.add(kind === "message" ? "message" : "question", text, media);
  }
}
