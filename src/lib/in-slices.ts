const SLICE_MS = 8;

/** Works through the items in order, and pauses often enough for the screen to answer touches and keys. */
export async function mapInSlices<Item, Result>(
  items: readonly Item[],
  work: (item: Item) => Result | Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  let sliceStart = Date.now();
  for (const item of items) {
    if (Date.now() - sliceStart >= SLICE_MS) {
      await new Promise((resume) => setTimeout(resume));
      sliceStart = Date.now();
    }
    results.push(await work(item));
  }
  return results;
}
