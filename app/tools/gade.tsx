export { GadeView as default } from "@/src/components/tools/gade/gade-view";
