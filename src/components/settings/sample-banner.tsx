import { useNavigation } from "@react-navigation/native";
import type { StyleProp, ViewStyle } from "react-native";
import { Banner } from "@/src/components/ui/banner";

/** Marks what is shown while no address is set, and leads to where one is. */
export function SampleBanner({
  address,
  style,
}: {
  address: "blog" | "calendar";
  style?: StyleProp<ViewStyle>;
}) {
  const navigation = useNavigation();
  const onPress = () => navigation.navigate("Tabs", { screen: "Settings", params: { address } });
  return <Banner title="Sample content" action={{ label: "Set up", onPress }} style={style} />;
}
