import { Group } from "@/src/components/ui/group";
import type { IconName } from "@/src/components/ui/icon";
import { Row } from "@/src/components/ui/row";
import { launchGame } from "@/src/features/play/play.launch";
import { useSaves } from "@/src/features/saves/saves.hooks";
import { resumable } from "@/src/features/saves/saves.storage";
import type { SaveKind } from "@/src/features/saves/saves.types";
import { SAVE_TITLES, whenSaved } from "@/src/features/saves/saves.words";

const ICONS: Record<SaveKind, IconName> = {
  user: "save-outline",
  checkpoint: "flag-outline",
  recovery: "medkit-outline",
  dropped: "arrow-undo-outline",
  preerror: "warning-outline",
  damaged: "warning-outline",
};

export function EarlierSaves({ cartridgeId }: { cartridgeId: string }) {
  const saves = useSaves(cartridgeId) ?? [];
  const [latest] = resumable(saves);
  // An older recovery is only a spare for the newest.
  const listed = saves.filter((save) => save.kind !== "recovery" || save === latest);
  if (listed.length === 0) return null;
  return (
    <Group title="Earlier saves" footnote="Opening one changes nothing until you save.">
      {listed.map((save) => (
        <Row
          key={save.serial}
          icon={ICONS[save.kind]}
          title={SAVE_TITLES[save.kind]}
          detail={`From ${whenSaved(save)}${save === latest ? " · the latest" : ""}`}
          onPress={() => launchGame(cartridgeId, save)}
        />
      ))}
    </Group>
  );
}
