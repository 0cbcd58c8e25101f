export { SurveyListScreen as default } from "@/screens/surveys/survey-list-screen";
