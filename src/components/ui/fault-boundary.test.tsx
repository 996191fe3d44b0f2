import { NavigationContainer } from "@react-navigation/native";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { TabNavigator } from "@/app/tab-navigator";

let mockBroken = true;
jest.mock("@/app/tabs/blog", () => ({
  __esModule: true,
  default: function Blog() {
    if (mockBroken) throw new Error("broken");
    return require("react").createElement("Text", null, "The posts");
  },
}));

test("a tab that fails leaves the others working, and can be tried again", async () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  render(
    <NavigationContainer>
      <TabNavigator />
    </NavigationContainer>,
  );
  expect(screen.getByText("This screen ran into a problem")).toBeOnTheScreen();

  fireEvent.press(screen.getByText("Cartridges"));
  expect(await screen.findByText("Import")).toBeOnTheScreen();

  mockBroken = false;
  fireEvent.press(screen.getByText("Blog"));
  fireEvent.press(screen.getByText("Try again"));
  expect(screen.getByText("The posts")).toBeOnTheScreen();
});
