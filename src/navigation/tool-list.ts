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

  // Puzzle solvers

  // Words and codes
] as const satisfies readonly Tool[];

export type ToolId = (typeof tools)[number]["id"];
export type ListedTool = Tool & { id: ToolId };

/** Drives the hub, the routes, the links and "Send to". */
export const TOOLS: readonly ListedTool[] = tools;

/** A tool's route has the same name as its path. */
export const toolRoute = (id: ToolId) => `tools/${id}` as const;

export type ToolRoutes = Record<ReturnType<typeof toolRoute>, Record<string, string> | undefined>;
