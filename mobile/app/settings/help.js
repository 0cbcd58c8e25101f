export { HelpScreen as default } from "@/screens/account/help-screen";
