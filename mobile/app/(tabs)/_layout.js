export { TabNavigator as default } from "@/navigation/tab-navigator";
