export { WordValueView as default } from "@/src/components/tools/word-value/word-value-view";
