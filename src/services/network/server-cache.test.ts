import { QueryClient } from "@tanstack/react-query";
import { persistQueryClientRestore, persistQueryClientSave } from "@tanstack/react-query-persist-client";
import { keptOffline, serverCache, serverCachePersistence } from "./server-cache";

const load = (name, queryFn, options = keptOffline) =>
  serverCache.prefetchQuery({ queryKey: [name], queryFn, ...options });

async function afterRestart() {
  await persistQueryClientSave({ queryClient: serverCache, ...serverCachePersistence });
  jest.spyOn(Date, "now").mockReturnValueOnce(Date.now() + 90 * 24 * 3600 * 1000);
  const restarted = new QueryClient();
  await persistQueryClientRestore({ queryClient: restarted, ...serverCachePersistence });
  return restarted;
}

afterEach(() => serverCache.clear());

test("keeps only the queries that ask for it, for months, also after a failed refresh", async () => {
  await load("kept", () => "copy");
  await load("kept", () => Promise.reject(new Error("offline")));
  await load("passing", () => "gone", {});
  const restarted = await afterRestart();
  expect(restarted.getQueryState(["kept"])).toMatchObject({ data: "copy", status: "success" });
  expect(restarted.getQueryData(["passing"])).toBeUndefined();
});

test("a query too large to store does not cost the others their copy", async () => {
  await load("huge", () => "x".repeat(2_000_000));
  await load("small", () => "copy");
  const restarted = await afterRestart();
  expect(restarted.getQueryData(["huge"])).toBeUndefined();
  expect(restarted.getQueryData(["small"])).toBe("copy");
});
