import type { LinkingOptions } from "@react-navigation/native";
import { createURL } from "expo-linking";
import type { StackRoutes } from "./routes";
import { toolRoute, TOOLS } from "./tool-list";

export const appLinks: LinkingOptions<StackRoutes> = {
  prefixes: [createURL("/")],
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
