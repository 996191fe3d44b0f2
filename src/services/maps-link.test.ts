import { openURL } from "expo-linking";
import { Platform } from "react-native";
import { openInMaps } from "./maps-link";

jest.mock("expo-linking", () => ({ openURL: jest.fn() }));

test("opens the platform's maps link, with the name kept as text", async () => {
  await openInMaps({ lat: 61.4975, lon: -23.76 }, "Kätkö (a&b)");
  const label = "K%C3%A4tk%C3%B6%20%28a%26b%29";
  expect(openURL).toHaveBeenCalledWith(
    Platform.OS === "android"
      ? `geo:61.497500,-23.760000?q=61.497500,-23.760000(${label})`
      : `maps:?ll=61.497500,-23.760000&q=${label}`,
  );
});
