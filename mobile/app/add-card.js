export { AddCardScreen as default } from "@/screens/onboarding/add-card-screen";
