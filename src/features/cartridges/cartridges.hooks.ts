import { useQuery } from "@tanstack/react-query";
import type { MediaId } from "@/src/lib/wherigo/game.types";
import { fileCache, gwcQuery, type LoadedMedia, mediaQuery } from "./cartridge-files";
import { type Cartridge, useLibrary } from "./cartridges.store";

export const useCartridge = (id: string): Cartridge | undefined =>
  useLibrary(({ cartridges }) => cartridges.find((cartridge) => cartridge.id === id));

const STATUS_ORDER = { "in-progress": 0, new: 1, completed: 2 };

/** Games under way first and finished ones last, the newest of each at the top. */
export function useCartridges(): Cartridge[] {
  return [...useLibrary((state) => state.cartridges)].sort(
    (a, b) => STATUS_ORDER[a.status] - STATUS_ORDER[b.status] || b.importedAt - a.importedAt,
  );
}

/** The cartridge's header and size, which are read from its file. */
export const useCartridgeFile = (cartridge: Cartridge) => useQuery(gwcQuery(cartridge), fileCache);

/** Unset while it loads, and if there is no such medium. */
export function useCartridgeMedia(
  cartridgeId: string,
  mediaId: MediaId | undefined,
): LoadedMedia | undefined {
  return useQuery(mediaQuery(useCartridge(cartridgeId), mediaId), fileCache).data ?? undefined;
}

export function useArtwork(cartridge: Cartridge): { uri?: string; loading: boolean } {
  const { data, isPending } = useQuery(mediaQuery(cartridge, cartridge.artworkId), fileCache);
  return { uri: data?.uri, loading: isPending && cartridge.artworkId !== undefined };
}
