import { NavigationContainer } from "@react-navigation/native";
import { QueryClientProvider } from "@tanstack/react-query";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { openURL } from "expo-linking";
import { Linking } from "react-native";
import { OverlayHost } from "@/src/components/ui/overlay";
import { serverCache } from "@/src/services/network/server-cache";
import { loadRecords } from "@/src/services/storage/records";
import { SouvenirDetail } from "./souvenir-detail";

jest.mock("expo-linking", () => ({ openURL: jest.fn(async () => true) }));
jest.mock("expo-calendar/legacy", () => ({
  requestCalendarPermissionsAsync: async () => ({ granted: false }),
}));

beforeAll(loadRecords);
afterEach(() => serverCache.clear());

const showSample = () =>
  render(
    <QueryClientProvider client={serverCache}>
      <NavigationContainer>
        <OverlayHost>
          <SouvenirDetail uid="sample-torchlight" />
        </OverlayHost>
      </NavigationContainer>
    </QueryClientProvider>,
  );

test("a link in the description opens outside the app", async () => {
  showSample();
  fireEvent.press(await screen.findByRole("link", { name: "about the ridge" }, { timeout: 10_000 }));
  expect(openURL).toHaveBeenCalledWith("https://en.wikipedia.org/wiki/Pyynikki");
});

test("a denied permission leads to the system settings", async () => {
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  showSample();
  fireEvent.press(await screen.findByRole("button", { name: "Add to calendar" }, { timeout: 10_000 }));
  expect(await screen.findByText("Calendar access is not allowed")).toBeOnTheScreen();
  fireEvent.press(screen.getByRole("button", { name: "Open Settings" }));
  expect(openSettings).toHaveBeenCalled();
});
