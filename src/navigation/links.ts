import type { LinkingOptions } from "@react-navigation/native";
import { createURL } from "expo-linking";
import type { StackRoutes } from "./routes";

export const appLinks: LinkingOptions<StackRoutes> = {
  prefixes: [createURL("/")],
  config: {
    // A screen opened by its link still has the tabs to go back to.
    initialRouteName: "Tabs",
    screens: {
      Tabs: {
        screens: {
          Settings: "settings",
        },
      },
    },
  },
};
