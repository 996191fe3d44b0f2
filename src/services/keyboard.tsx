import type { RefCallback } from "react";
import type { ScrollView, ScrollViewProps, ViewProps } from "react-native";
import { KeyboardAvoidingView, KeyboardAwareScrollView } from "react-native-keyboard-controller";

export { KeyboardProvider } from "react-native-keyboard-controller";

/** Room for the hint or error under a field. */
const NOTE_HEIGHT = 56;

export type ScrollProps = ScrollViewProps & { ref?: RefCallback<ScrollView> };

/** Scrolls the focused field clear of the keyboard. */
export const KeyboardSafeScroll = (props: ScrollProps) => (
  <KeyboardAwareScrollView bottomOffset={NOTE_HEIGHT} {...props} />
);

/** A full-screen view that shrinks to the space above the keyboard. */
export const KeyboardSafeView = (props: ViewProps) => <KeyboardAvoidingView behavior="padding" {...props} />;
