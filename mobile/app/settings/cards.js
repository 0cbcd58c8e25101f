export { CardsScreen as default } from "@/screens/account/cards-screen";
