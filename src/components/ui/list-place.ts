import { useFocusEffect, useNavigation } from "@react-navigation/native";
import type { FlashListRef } from "@shopify/flash-list";
import { useCallback, useRef, type RefObject } from "react";
import { Platform } from "react-native";

type Place = { index: number; viewOffset: number };

/**
 * Brings a FlashList back to where it was when its screen returns. In a browser a covered screen has no size,
 * so the list measures its rows as empty and loses its place. Gives the list's `onScroll`.
 */
export function useKeptPlace<Item>(list: RefObject<FlashListRef<Item> | null>): (() => void) | undefined {
  const navigation = useNavigation();
  const latest = useRef<Place>(undefined);
  const left = useRef<Place>(undefined);

  useFocusEffect(
    useCallback(() => {
      const place = left.current;
      // The list measures itself again during the first frame.
      let frame =
        place &&
        requestAnimationFrame(() => {
          frame = requestAnimationFrame(
            () => void list.current?.scrollToIndex({ ...place, animated: false }),
          );
        });
      return () => {
        if (frame) cancelAnimationFrame(frame);
        left.current = latest.current;
      };
    }, [list]),
  );

  function notePlace() {
    const rows = list.current;
    if (!rows || !navigation.isFocused()) return;
    const index = Math.max(0, rows.getFirstVisibleIndex());
    const top = rows.getFirstItemOffset() + (rows.getLayout(index)?.y ?? 0);
    latest.current = { index, viewOffset: rows.getAbsoluteLastScrollOffset() - top };
  }
  return Platform.OS === "web" ? notePlace : undefined;
}
