export { VerifyScreen as default } from "@/screens/onboarding/verify-screen";
