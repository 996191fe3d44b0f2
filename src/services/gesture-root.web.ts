// Gestures need no root on the web, and importing one would load the animation library at start.
export { View as GestureRoot } from "react-native";
