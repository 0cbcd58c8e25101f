export { RideScreen as default } from "@/screens/trips/ride-screen";
