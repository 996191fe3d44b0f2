import { getActionFromState, getStateFromPath, type LinkingOptions } from "@react-navigation/native";
import { createURL } from "expo-linking";
import { isPlaying, type StackRoutes } from "./routes";
import { toolRoute, TOOLS } from "./tool-list";

export const appLinks: LinkingOptions<StackRoutes> = {
  prefixes: [createURL("/")],
  // A game opened by its link, or reloaded, goes back to its cartridge and then to the library.
  getStateFromPath(path, config) {
    const state = getStateFromPath(path, config);
    const play = state?.routes.find(({ name }) => name === "Play");
    if (!play) return state;
    const library = { name: "Tabs", state: { routes: [{ name: "Cartridges" }] } };
    return { index: 2, routes: [library, { name: "Cartridge", params: play.params }, play] };
  },
  // Over a game, a cartridge's screens could start a second game or delete this one. With no action the link
  // resets the stack, which leaves the game in the usual way.
  getActionFromState: (state, config) =>
    isPlaying() && state.routes.some(({ name }) => name === "Cartridge" || name === "Play")
      ? undefined
      : getActionFromState(state, config),
  config: {
    // A screen opened by its link still has the tabs to go back to.
    initialRouteName: "Tabs",
    screens: {
      ...Object.fromEntries(TOOLS.map(({ id }) => [toolRoute(id), toolRoute(id)])),
      Search: "blog/search",
      Post: { path: "blog/post/:slug?", parse: { id: Number } },
      Souvenir: "souvenirs/detail",
      Cartridge: "cartridges/:cartridgeId",
      Play: "cartridges/:cartridgeId/play",
      ToolsOverGame: "tools/over-game",
      Tabs: {
        screens: {
          Blog: "blog",
          Souvenirs: "souvenirs",
          Cartridges: "cartridges",
          Tools: "tools",
          Settings: "settings",
        },
      },
    },
  },
};
