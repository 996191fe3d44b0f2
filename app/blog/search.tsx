export { SearchView as default } from "@/src/components/blog/search-view";
