export { DestinationScreen as default } from "@/screens/destination/destination-screen";
