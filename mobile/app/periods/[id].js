export { PeriodScreen as default } from "@/screens/trips/period-screen";
