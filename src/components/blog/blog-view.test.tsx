import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { QueryClientProvider } from "@tanstack/react-query";
import { render, screen } from "@testing-library/react-native";
import { shelfQuery } from "@/src/features/blog/blog.storage";
import { fakeBlog } from "@/src/features/blog/testing/fake-blog";
import { useSettings } from "@/src/features/settings/settings.store";
import { serverCache } from "@/src/services/network/server-cache";
import { loadRecords } from "@/src/services/storage/records";
import { BlogView } from "./blog-view";

jest.mock("@/src/services/files/files", () => require("@/src/services/files/testing/memory-files"));
jest.mock("@shopify/flash-list", () => ({ FlashList: require("react-native").FlatList }));
jest.mock("htmlparser2", () => {
  throw new Error("The saved list must not load the HTML parser");
});

const Stack = createNativeStackNavigator();
const blog = "https://blog.example";

async function showOffline(posts) {
  jest.useFakeTimers();
  await loadRecords();
  useSettings.setState({ blogAddress: blog });
  fakeBlog(0).isDown = true;
  serverCache.clear();
  serverCache.setQueryData(shelfQuery.queryKey, { blog, posts });
  render(
    <QueryClientProvider client={serverCache}>
      <NavigationContainer>
        <Stack.Navigator>
          <Stack.Screen name="Blog" component={BlogView} />
        </Stack.Navigator>
      </NavigationContainer>
    </QueryClientProvider>,
  );
  await screen.findByText("Offline");
}

test("shows the saved posts without loading an HTML parser", async () => {
  const publishedAt = "2024-06-15T12:00:00Z";
  await showOffline([
    { id: 1, slug: "a", title: "Kätkö", excerpt: "", publishedAt, link: blog, cachedAt: 0 },
  ]);
  expect(screen.getByRole("button", { name: /Kätkö/ })).toHaveTextContent(/15 June 2024/);
});

test("takes a damaged saved list for an empty one", async () => {
  await showOffline([{ id: 1, title: null }]);
  expect(screen.getByText("No posts saved yet. Connect to load.")).toBeTruthy();
});
