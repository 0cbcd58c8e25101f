export { SurveyScreen as default } from "@/screens/surveys/survey-screen";
