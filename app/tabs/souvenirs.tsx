export { SouvenirsView as default } from "@/src/components/souvenirs/souvenirs-view";
