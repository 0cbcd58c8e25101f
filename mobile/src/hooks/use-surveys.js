import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { fetchSurveys, sendSurveyResponse } from "@/services/surveys-api";

/** The open surveys that the rider has not answered. The server translates them. */
export function useSurveys() {
  const { i18n } = useTranslation();
  return useQuery({ queryKey: ["surveys", i18n.language], queryFn: fetchSurveys, staleTime: 0 });
}

export function useSendSurveyResponse(surveyId) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (answers) => sendSurveyResponse(surveyId, answers),
    async onSuccess() {
      await queryClient.cancelQueries({ queryKey: ["surveys"] });
      queryClient.setQueriesData({ queryKey: ["surveys"] }, (surveys) =>
        surveys?.filter(({ id }) => id !== surveyId)
      );
    }
  });
}
