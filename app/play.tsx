import { useLayoutEffect } from "react";
import { PlayView } from "@/src/components/play/play-view";
import { useCartridge } from "@/src/features/cartridges/cartridges.hooks";
import type { RouteProps } from "@/src/navigation/routes";

export default function PlayRoute({ route, navigation }: RouteProps<"Play">) {
  const { cartridgeId } = route.params;
  const title = useCartridge(cartridgeId)?.name;
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);
  return <PlayView cartridgeId={cartridgeId} />;
}
