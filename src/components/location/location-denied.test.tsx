import { fireEvent, render, screen } from "@testing-library/react-native";
import { Linking, Platform } from "react-native";
import { useLocationAccess } from "@/src/services/location/location-access";
import { LocationDenied } from "./location-denied";

jest.mock("@/src/services/location/location-access", () => ({ useLocationAccess: jest.fn() }));

it("explains a refusal and opens the app's settings", async () => {
  useLocationAccess.mockReturnValue({ status: "denied" });
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  render(<LocationDenied reason="The game follows your walk." />);
  fireEvent.press(await screen.findByRole("button", { name: "Open Settings" }));
  expect(screen.getByText("The game follows your walk.")).toBeOnTheScreen();
  expect(openSettings).toHaveBeenCalled();
});

it("leads to the device's own switch when that is off", async () => {
  const request = jest.fn();
  useLocationAccess.mockReturnValue({ status: "off", request });
  render(<LocationDenied reason="The game follows your walk." />);
  const android = Platform.OS === "android";
  fireEvent.press(await screen.findByRole("button", { name: android ? "Switch on location" : "Try again" }));
  expect(request).toHaveBeenCalled();
  expect(screen.queryAllByText(/Location Services/)).toHaveLength(android ? 0 : 1);
});
