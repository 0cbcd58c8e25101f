export { SettingsNavigator as default } from "@/navigation/settings-navigator";
