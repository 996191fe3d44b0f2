import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, render } from "@testing-library/react-native";

const Stack = createNativeStackNavigator();

/** Shows a tool's view as its link would open it. */
export async function openTool(View, params) {
  // The stored inputs are read before the app shows a screen.
  await act(async () => {});
  render(
    <NavigationContainer>
      <Stack.Navigator>
        <Stack.Screen name="tool" component={View} initialParams={params} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  await act(async () => {});
}
