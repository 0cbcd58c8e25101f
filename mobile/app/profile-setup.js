export { ProfileSetupScreen as default } from "@/screens/onboarding/profile-setup-screen";
