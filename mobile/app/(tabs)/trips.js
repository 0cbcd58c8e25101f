export { TripsScreen as default } from "@/screens/trips/trips-screen";
