/* eslint-disable @typescript-eslint/no-require-imports -- a tool's code is loaded on first use */
import type { ComponentType } from "react";
import type { IconName } from "@/src/components/ui/icon";

export const TOOL_GROUPS = ["Coordinates", "Puzzle solvers", "Words and codes"] as const;

type Tool = {
  /** Its link is /tools/<id>, and its inputs are stored under it. */
  id: string;
  title: string;
  /** One short line for the hub. */
  summary: string;
  screen(): ComponentType;
  /** The parameter that takes a coordinate. With one, the tool is offered under "Send to". */
  coordinateParam?: string;
} & (
  | { group: (typeof TOOL_GROUPS)[number]; icon: IconName }
  /** A drawn tool leads the hub, with a square picture of itself. */
  | { picture(): ComponentType<{ size: number }> }
);

const tools = [
  // Drawn
  {
    id: "projection",
    title: "Waypoint projection",
    summary: "Go a distance along a bearing",
    coordinateParam: "from",
    picture: () => require("@/src/components/tools/projection/projection-thumbnail").ProjectionThumbnail,
    screen: () => require("@/app/tools/projection").default,
  },
  {
    id: "caesar",
    title: "ROT13 / Caesar",
    summary: "Turn the wheel, or let it find the shift",
    picture: () => require("@/src/components/tools/caesar/caesar-picture").CaesarPicture,
    screen: () => require("@/app/tools/caesar").default,
  },
  {
    id: "gade",
    title: "Gade cipher",
    summary: "From an answer to the final’s coordinates",
    picture: () => require("@/src/components/tools/gade/gade-picture").GadePicture,
    screen: () => require("@/app/tools/gade").default,
  },

  // Coordinates
  {
    id: "converter",
    title: "Coordinate converter",
    summary: "DD, DMS and DMM",
    group: "Coordinates",
    icon: "swap-horizontal-outline",
    coordinateParam: "coordinate",
    screen: () => require("@/app/tools/converter").default,
  },
  {
    id: "distance",
    title: "Distance and bearing",
    summary: "Between two points",
    group: "Coordinates",
    icon: "resize-outline",
    coordinateParam: "to",
    screen: () => require("@/app/tools/distance").default,
  },
  {
    id: "antipode",
    title: "Antipode",
    summary: "The opposite point of the Earth",
    group: "Coordinates",
    icon: "earth-outline",
    coordinateParam: "coordinate",
    screen: () => require("@/app/tools/antipode").default,
  },
  {
    id: "gps-average",
    title: "GPS averaging",
    summary: "A steadier position for a hide",
    group: "Coordinates",
    icon: "locate-outline",
    screen: () => require("@/app/tools/gps-average").default,
  },

  // Puzzle solvers
  {
    id: "multi-cache",
    title: "Multi-cache solver",
    summary: "Formulas with letters, in saved sessions",
    group: "Puzzle solvers",
    icon: "calculator-outline",
    screen: () => require("@/app/tools/multi-cache").default,
  },
  {
    id: "reverse-three",
    title: "Reverse cartridge, three codes",
    summary: "Waldmeister, with a checksum",
    group: "Puzzle solvers",
    icon: "keypad-outline",
    screen: () => require("@/app/tools/reverse-three").default,
  },
  {
    id: "reverse-two",
    title: "Reverse cartridge, two codes",
    summary: "day1976, in letters and digits",
    group: "Puzzle solvers",
    icon: "grid-outline",
    screen: () => require("@/app/tools/reverse-two").default,
  },

  // Words and codes
  {
    id: "word-value",
    title: "Word value",
    summary: "A = 1 to Ö = 29",
    group: "Words and codes",
    icon: "text-outline",
    screen: () => require("@/app/tools/word-value").default,
  },
  {
    id: "morse",
    title: "Morse decoder",
    summary: "Typed, heard or from a file",
    group: "Words and codes",
    icon: "radio-outline",
    screen: () => require("@/app/tools/morse").default,
  },
] as const satisfies readonly Tool[];

export type ToolId = (typeof tools)[number]["id"];
export type ListedTool = Tool & { id: ToolId };

/** Drives the hub, the routes, the links and "Send to". */
export const TOOLS: readonly ListedTool[] = tools;

/** A tool's route has the same name as its path. */
export const toolRoute = (id: ToolId) => `tools/${id}` as const;

export type ToolRoutes = Record<ReturnType<typeof toolRoute>, Record<string, string> | undefined>;
