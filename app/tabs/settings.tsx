export { SettingsView as default } from "@/src/components/settings/settings-view";
