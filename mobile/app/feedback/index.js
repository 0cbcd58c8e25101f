export { FeedbackListScreen as default } from "@/screens/feedback/feedback-list-screen";
