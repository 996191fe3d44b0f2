export { BlogView as default } from "@/src/components/blog/blog-view";
