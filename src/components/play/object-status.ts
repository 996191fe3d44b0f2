import type { IconName } from "@/src/components/ui/icon";
import type { StatusTone } from "@/src/components/ui/pill";
import type { ObjectView, TaskView, ZoneView } from "@/src/lib/wherigo/game.types";

interface ObjectStatus {
  icon: IconName;
  tone: StatusTone;
  /** Set when the icon marks a state, and so stays as a badge on the object's own picture. */
  words?: string;
}

const isZone = (object: ObjectView): object is ZoneView => object.kind === "zone";
const isTask = (object: ObjectView): object is TaskView => object.kind === "task";

export function statusOf(object: ObjectView): ObjectStatus {
  if (isZone(object)) {
    if (object.entered)
      return {
        icon: "checkmark-circle",
        tone: "success",
        words: object.open ? "Visited" : "Visited, now closed",
      };
    return object.open
      ? { icon: "flag", tone: "accent" }
      : { icon: "checkmark-circle-outline", tone: "muted", words: "Closed, never entered" };
  }
  if (isTask(object)) {
    if (!object.complete) return { icon: "ellipse-outline", tone: "accent", words: "To do" };
    return object.correctness === "incorrect"
      ? { icon: "close-circle", tone: "danger", words: "Done, but not correctly" }
      : { icon: "checkmark-circle", tone: "success", words: "Done" };
  }
  return { icon: object.kind === "character" ? "person-outline" : "cube-outline", tone: "accent" };
}

export const nameOf = ({ name, kind }: Pick<ObjectView, "name" | "kind">): string =>
  name || `Unnamed ${kind === "zone" ? "place" : kind}`;
