import { useEffect, useState } from "react";
import { listSaves, useSavesRevision } from "./saves.storage";
import type { SaveFile } from "./saves.types";

/** Newest first; unset until they have been read. */
export function useSaves(cartridgeId: string): readonly SaveFile[] | undefined {
  const revision = useSavesRevision();
  const [saves, setSaves] = useState<SaveFile[]>();
  useEffect(() => {
    // Playing reads the folder again, and reports it if that fails.
    void listSaves(cartridgeId).then(setSaves, () => setSaves([]));
  }, [cartridgeId, revision]);
  return saves;
}
