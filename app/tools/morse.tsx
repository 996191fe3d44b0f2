export { MorseView as default } from "@/src/components/tools/morse/morse-view";
