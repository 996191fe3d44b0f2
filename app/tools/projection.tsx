export { ProjectionView as default } from "@/src/components/tools/projection/projection-view";
