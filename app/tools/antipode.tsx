export { AntipodeView as default } from "@/src/components/tools/antipode/antipode-view";
