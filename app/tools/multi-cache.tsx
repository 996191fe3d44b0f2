export { MultiCacheView as default } from "@/src/components/tools/multi-cache/multi-cache-view";
