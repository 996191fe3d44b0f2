export { TwoCodesView as default } from "@/src/components/tools/reverse/two-codes-view";
