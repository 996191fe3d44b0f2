import type { CartridgeHeader } from "@/src/lib/gwc/header";

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

const formatSize = (bytes: number) =>
  bytes < MEGABYTE ? `${Math.ceil(bytes / KILOBYTE)}\u00a0kB` : `${(bytes / MEGABYTE).toFixed(1)}\u00a0MB`;

/** "Tour guide · Version 2.1 · 459 kB" */
export function cartridgeFacts({ header, size }: { header: CartridgeHeader; size: number }): string {
  const activity = header.activity === "TourGuide" ? "Tour guide" : header.activity;
  return [activity, header.version && `Version\u00a0${header.version}`, header.company, formatSize(size)]
    .filter(Boolean)
    .join(" · ");
}
