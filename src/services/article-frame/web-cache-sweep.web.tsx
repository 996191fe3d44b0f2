/** A page has no say over its browser's cache. */
export function WebCacheSweep() {
  return null;
}
