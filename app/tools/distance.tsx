export { DistanceView as default } from "@/src/components/tools/distance/distance-view";
