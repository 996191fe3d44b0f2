// A browser makes room for its keyboard by itself.
export { Fragment as KeyboardProvider } from "react";
export { ScrollView as KeyboardSafeScroll, View as KeyboardSafeView } from "react-native";
