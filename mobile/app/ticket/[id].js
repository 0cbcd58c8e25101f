export { TicketScreen as default } from "@/screens/ticket/ticket-screen";
