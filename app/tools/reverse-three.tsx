export { ThreeCodesView as default } from "@/src/components/tools/reverse/three-codes-view";
