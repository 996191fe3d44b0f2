import { useWindowDimensions } from "react-native";
import { systemTextScale } from "@/src/theme/tokens";

const ROOMY_FROM_WIDTH = 360;

/** On a small phone or with large text, a coordinate no longer fits on a line beside a button. */
export const useIsNarrow = (): boolean => useWindowDimensions().width < ROOMY_FROM_WIDTH * systemTextScale();
