export { GpsAverageView as default } from "@/src/components/tools/gps-average/gps-average-view";
