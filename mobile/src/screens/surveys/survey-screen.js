import { router, useLocalSearchParams } from "expo-router";
import ClipboardCheck from "lucide-react-native/icons/clipboard-check";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/empty-state";
import { LoadingState } from "@/components/loading-state";
import { QueryState } from "@/components/query-state";
import { Screen } from "@/components/screen";
import { useSendSurveyResponse, useSurveys } from "@/hooks/use-surveys";
import { SentScreen } from "@/screens/feedback/sent-screen";
import { SurveyForm } from "@/screens/surveys/survey-form";

/** A cached list may predate the survey, so only a fresh one shows that it is unavailable. */
function MissingSurvey({ query }) {
  const { t } = useTranslation("surveys");
  if (query.isFetching) return <LoadingState />;
  if (!query.isSuccess) return <QueryState query={{ ...query, data: undefined }} />;
  return (
    <EmptyState
      icon={ClipboardCheck}
      title={t("unavailable.title")}
      message={t("unavailable.message")}
      actionLabel={t("unavailable.action")}
      onAction={() => router.dismissTo("/surveys")}
    />
  );
}

export function SurveyScreen() {
  const { t } = useTranslation("surveys");
  const { id } = useLocalSearchParams();
  const query = useSurveys();
  const mutation = useSendSurveyResponse(id);
  const survey = query.data?.find((candidate) => candidate.id === id);

  if (mutation.isSuccess) return <SentScreen title={t("sent.title")} message={t("sent.message")} />;
  if (survey) return <SurveyForm key={id} survey={survey} mutation={mutation} />;
  return (
    <Screen title={t("title")}>
      {mutation.isPending ? <LoadingState /> : <MissingSurvey query={query} />}
    </Screen>
  );
}
