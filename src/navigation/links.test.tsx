import { NavigationContainer, usePreventRemove } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, render } from "@testing-library/react-native";
import { appLinks } from "./links";
import { navigationRef } from "./routes";

jest.mock("expo-linking", () => ({ createURL: () => "app://" }));

const Stack = createNativeStackNavigator();
const Blank = () => null;
const screens = () => navigationRef.getRootState().routes.map(({ name }) => name);

test.each(["cartridges/a", "cartridges/a/play", "cartridges/b/play", "cartridges"])(
  "the link %s has to get past a running game's question, also from a screen over it",
  async (path) => {
    const asked = jest.fn();
    function Game() {
      usePreventRemove(true, asked);
      return null;
    }
    let follow;
    const linking = {
      ...appLinks,
      getInitialURL: () => "app://cartridges/a/play",
      subscribe: (listener) => ((follow = listener), () => {}),
    };
    await render(
      <NavigationContainer ref={navigationRef} linking={linking}>
        <Stack.Navigator>
          {["Tabs", "Cartridge", "Search"].map((name) => (
            <Stack.Screen key={name} name={name} component={Blank} />
          ))}
          <Stack.Screen name="Play" component={Game} />
        </Stack.Navigator>
      </NavigationContainer>,
    );
    await act(async () => follow("app://blog/search"));
    expect(asked).not.toHaveBeenCalled();
    await act(async () => follow(`app://${path}`));
    expect(asked).toHaveBeenCalledTimes(1);
    expect(screens()).toEqual(["Tabs", "Cartridge", "Play", "Search"]);
  },
);
