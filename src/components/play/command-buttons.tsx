import { Button } from "@/src/components/ui/button";
import { ask, tell } from "@/src/features/notices/notices.store";
import type { PlaySession } from "@/src/features/play/play.session";
import type { CommandView, ObjectView } from "@/src/lib/wherigo/game.types";
import { nameOf } from "./object-status";

async function run(session: PlaySession, object: ObjectView, { key, text, with: using }: CommandView) {
  if (!using) return session.runner?.send({ type: "command", id: object.id, key });
  if (using.targets.length === 0)
    return tell(text, using.emptyText || "There is nothing here to use it with.");
  const chosen = await ask({
    title: `${nameOf(object)}: ${text}`,
    choices: using.targets.map(({ id, name }) => ({
      value: String(id),
      label: nameOf({ name, kind: "item" }),
    })),
    alike: true,
  });
  if (chosen !== undefined)
    session.runner?.send({ type: "command", id: object.id, key, target: Number(chosen) });
}

export function CommandButtons({ session, object }: { session: PlaySession; object: ObjectView }) {
  return object.commands.map((command) => (
    <Button
      key={command.key}
      kind={object.commands.length === 1 ? "filled" : "outline"}
      label={command.text || "Use"}
      onPress={() => void run(session, object, command)}
    />
  ));
}
