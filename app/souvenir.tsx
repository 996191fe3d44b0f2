import { SouvenirDetail } from "@/src/components/souvenirs/souvenir-detail";
import type { RouteProps } from "@/src/navigation/routes";

export default function SouvenirRoute({ route }: RouteProps<"Souvenir">) {
  return <SouvenirDetail uid={route.params?.uid} />;
}
