export { CaesarView as default } from "@/src/components/tools/caesar/caesar-view";
