export { ConverterView as default } from "@/src/components/tools/converter/converter-view";
