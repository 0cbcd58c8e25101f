export { NotFoundScreen as default } from "@/screens/errors/not-found-screen";
