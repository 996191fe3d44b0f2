export { ToolsHub as default } from "@/src/components/tools/tools-hub";
