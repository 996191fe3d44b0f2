import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { focusManager, QueryClient } from "@tanstack/react-query";
import type { PersistedClient, PersistQueryClientOptions } from "@tanstack/react-query-persist-client";
import { AppState } from "react-native";

/** Raise the number when the shape of any kept query changes: the old copy is then dropped. */
const shapeVersion = "1";
/** Android's AsyncStorage cannot read a value over about 2 MB, and the user's own data shares its 6 MB. */
const maxBytes = 1_500_000;

export const serverCache = new QueryClient({
  defaultOptions: {
    // A failure shows the saved copy at once. Waiting for a connection or retrying would only delay it.
    queries: { retry: false, networkMode: "always", refetchOnReconnect: true },
  },
});

// Stale queries refresh when the app comes back to the front.
focusManager.setEventListener((setFocused) => {
  const states = AppState.addEventListener("change", (state) => setFocused(state === "active"));
  return () => states.remove();
});

/** Spread into a query's options to keep its data on the device until it is replaced. It must be plain JSON. */
export const keptOffline = { meta: { keptOffline: true }, gcTime: Infinity } as const;

/** Leaves out the largest queries if all do not fit, and the failures of the rest, which mean nothing later. */
function serialize(client: PersistedClient) {
  let room = maxBytes;
  const queries = client.clientState.queries
    .map((query) => ({
      ...query,
      state: { ...query.state, status: "success", error: null, fetchFailureReason: null },
    }))
    .map((query) => ({ query, size: new TextEncoder().encode(JSON.stringify(query)).length }))
    .sort((a, b) => a.size - b.size)
    .filter(({ size }) => (room -= size) >= 0)
    .map(({ query }) => query);
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

export const serverCachePersistence: Omit<PersistQueryClientOptions, "queryClient"> = {
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: "server-cache",
    throttleTime: 200,
    serialize,
  }),
  buster: shapeVersion,
  maxAge: Infinity,
  hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  dehydrateOptions: {
    // The default would drop a query whose last refresh failed, which is just when its copy is needed.
    shouldDehydrateQuery: ({ meta, state }) => meta?.keptOffline === true && state.data !== undefined,
  },
};
