import { useNavigation } from "@react-navigation/native";
import { useImperativeHandle, useLayoutEffect, useRef, type ReactNode, type Ref } from "react";
import { View, type ScrollView } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { AppText } from "@/src/components/ui/app-text";
import { Button } from "@/src/components/ui/button";
import { IconButton } from "@/src/components/ui/icon-button";
import { ScrollPage } from "@/src/components/ui/page";
import type { ToolControls } from "@/src/features/tools/tools.hooks";
import { stylesFor } from "@/src/theme/look";
import { corner, space } from "@/src/theme/tokens";
import { useIsNarrow } from "./use-is-narrow";

export interface ToolPageHandle {
  scrollToTop(): void;
}

interface ToolPageProps {
  /** What `useTool` gives. */
  tool: ToolControls;
  /** A sentence or two that work the example through. */
  example: string;
  /** The fields, and then one `ResultArea`. */
  children: ReactNode;
  ref?: Ref<ToolPageHandle>;
}

/** A tool's screen: Clear in the top bar, the content clear of the keyboard, and the worked example at the foot. */
export function ToolPage({ tool: { isBlank, clear, showExample }, example, children, ref }: ToolPageProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const scroll = useRef<ScrollView>(null);
  const animated = !useReducedMotion();
  const scrollToTop = () => scroll.current?.scrollTo({ y: 0, animated });
  useImperativeHandle(ref, () => ({ scrollToTop }));

  // Setting options redraws the whole stack, so it must not happen at each keystroke.
  const latestClear = useRef(clear);
  useLayoutEffect(() => void (latestClear.current = clear));
  useLayoutEffect(() => {
    const button = { label: "Clear", disabled: isBlank, onPress: () => latestClear.current() };
    navigation.setOptions({
      headerRight: () =>
        isNarrow ? (
          <IconButton {...button} icon="trash-outline" tone="accent" />
        ) : (
          <Button {...button} kind="plain" compact />
        ),
    });
  }, [navigation, isBlank, isNarrow]);

  return (
    <ScrollPage ref={(view) => void (scroll.current = view)} contentContainerStyle={styles.content}>
      {children}
      <View style={styles.example}>
        <AppText role="heading" aria-level={2} variant="section" tone="muted">
          How it works
        </AppText>
        <AppText variant="detail">{example}</AppText>
        <Button
          label="Show example"
          kind="outline"
          icon="bulb-outline"
          compact
          style={styles.exampleButton}
          onPress={() => {
            showExample();
            scrollToTop();
          }}
        />
      </View>
    </ScrollPage>
  );
}

const useStyles = stylesFor((colors) => ({
  content: { gap: space.md },
  example: { gap: space.sm, padding: space.lg, borderRadius: corner.md, backgroundColor: colors.recessed },
  exampleButton: { alignSelf: "flex-start" },
}));
