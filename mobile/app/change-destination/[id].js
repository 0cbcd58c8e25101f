export { ChangeDestinationScreen as default } from "@/screens/destination/change-destination-screen";
