export { LibraryView as default } from "@/src/components/cartridges/library-view";
