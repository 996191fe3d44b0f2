import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { FaultBoundary } from "@/src/components/ui/fault-boundary";
import { IconButton } from "@/src/components/ui/icon-button";
import type { StackRoutes } from "@/src/navigation/routes";
import { toolRoute, TOOLS } from "@/src/navigation/tool-list";
import { TabNavigator } from "./tab-navigator";

const Stack = createNativeStackNavigator<StackRoutes>();

export function StackNavigator() {
  return (
    <Stack.Navigator
      screenLayout={({ children }) => <FaultBoundary>{children}</FaultBoundary>}
      screenOptions={({ navigation }) => ({
        headerTitleAlign: "center",
        headerTitleStyle: { fontSize: 17, fontWeight: "600" },
        headerShadowVisible: false,
        headerBackVisible: false,
        headerLeft: () => (
          <IconButton icon="chevron-back" size={26} label="Back" onPress={() => navigation.goBack()} />
        ),
      })}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} options={{ headerShown: false }} />
      <Stack.Screen name="Search" getComponent={() => require("./blog/search").default} />
      <Stack.Screen
        name="Post"
        getComponent={() => require("./blog/post").default}
        options={{ headerTitle: () => null, animation: "fade_from_bottom" }}
      />
      <Stack.Screen
        name="Souvenir"
        getComponent={() => require("./souvenir").default}
        options={{ title: "Souvenir" }}
      />
      <Stack.Screen
        name="Cartridge"
        getComponent={() => require("./cartridge").default}
        options={{ title: "Cartridge" }}
      />
      <Stack.Screen name="Play" getComponent={() => require("./play").default} />
      <Stack.Screen
        name="ToolsOverGame"
        getComponent={() => require("./tools-over-game").default}
        options={{ title: "Tools" }}
      />
      {TOOLS.map(({ id, title, screen }) => (
        <Stack.Screen key={id} name={toolRoute(id)} getComponent={screen} options={{ title }} />
      ))}
    </Stack.Navigator>
  );
}
