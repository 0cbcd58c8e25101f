export { NewFeedbackScreen as default } from "@/screens/feedback/new-feedback-screen";
