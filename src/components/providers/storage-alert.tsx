import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Banner } from "@/src/components/ui/banner";
import {
  clearStorageProblem,
  useStorageProblems,
  type StorageProblem,
} from "@/src/services/storage/storage-problems";
import { stylesFor } from "@/src/theme/look";
import { corner, space } from "@/src/theme/tokens";

function wordsFor({ kind, subject }: StorageProblem) {
  switch (kind) {
    case "damaged":
      return {
        title: `Part of your ${subject} could not be opened`,
        detail: "The damaged record was set aside. Everything else is as you left it.",
      };
    case "unreadable":
      return {
        title: `Your ${subject} could not be read`,
        detail: "Nothing was erased, but changes are not kept. Restart the app to try again.",
      };
    case "unwritten":
      return {
        title: `Your ${subject} could not be saved`,
        detail: "The device’s storage may be full. Free some space; the next change saves everything.",
      };
  }
}

export function StorageAlert() {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const problem = useStorageProblems((problems) => problems[0]);
  if (!problem) return null;
  return (
    <View role="alert" style={[styles.alert, { top: top + space.sm }]}>
      <Banner
        tone="danger"
        {...wordsFor(problem)}
        action={{ label: "Dismiss", onPress: () => clearStorageProblem(problem) }}
      />
    </View>
  );
}

const useStyles = stylesFor((colors) => ({
  alert: {
    position: "absolute",
    left: space.md,
    right: space.md,
    borderRadius: corner.md,
    borderWidth: 1,
    borderColor: colors.danger,
    backgroundColor: colors.page,
  },
}));
