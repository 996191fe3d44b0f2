import { PlayMap } from "@/src/components/map/play-map";
import { openObject } from "@/src/features/play/play.hooks";
import type { PlaySession } from "@/src/features/play/play.session";
import { usePlay } from "@/src/features/play/play.store";
import type { Coordinate } from "@/src/lib/geo/coordinate";
import type { ObjectId } from "@/src/lib/wherigo/game.types";

const NOTHING = [] as const;
const NO_RANGES = new Map<never, never>();

interface GameMapProps {
  session: PlaySession;
  start: Coordinate | undefined;
  bottomInset: number;
}

/** The map, fed from the game. Only this part renders again on each fix. */
export function GameMap({ session, start, bottomInset }: GameMapProps) {
  const view = usePlay((state) => state.view);
  const position = usePlay((state) => state.position);
  const chosenId = usePlay((state) => state.chosenId);
  const practice = usePlay((state) => state.practice);
  const choose = (id: ObjectId) => openObject(session, id);
  const walk = (point: Coordinate) => session.walkTo(point);
  return (
    <PlayMap
      zones={view?.zones ?? NOTHING}
      ranges={view?.ranges ?? NO_RANGES}
      places={view?.items ?? NOTHING}
      trail={view?.trail ?? NOTHING}
      position={position}
      start={start}
      chosenId={chosenId}
      onChoose={choose}
      onMapPress={practice ? walk : undefined}
      practice={practice}
      bottomInset={bottomInset}
    />
  );
}
