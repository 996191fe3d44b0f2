import { CartridgeDetail } from "@/src/components/cartridges/cartridge-detail";
import type { RouteProps } from "@/src/navigation/routes";

export default function CartridgeRoute({ route }: RouteProps<"Cartridge">) {
  return <CartridgeDetail cartridgeId={route.params.cartridgeId} />;
}
