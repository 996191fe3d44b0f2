// react-native-maps has no web build, and `hasPlatformMap` is false here.
export { DrawnMap as PlatformMap } from "./drawn-map";
