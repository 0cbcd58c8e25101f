import { router } from "expo-router";
import ClipboardCheck from "lucide-react-native/icons/clipboard-check";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/card";
import { EmptyState } from "@/components/empty-state";
import { ListRow } from "@/components/list-row";
import { QueryState } from "@/components/query-state";
import { Screen } from "@/components/screen";
import { useFormat } from "@/hooks/use-format";
import { useSurveys } from "@/hooks/use-surveys";

function SurveyRow({ survey: { id, title, questions, openUntil } }) {
  const { t } = useTranslation("surveys");
  const { formatDateWithYear } = useFormat();
  const questionCount = t("questionCount", { count: questions.length });
  return (
    <ListRow
      icon={ClipboardList}
      title={title}
      subtitle={t("list.subtitle", { questionCount, date: formatDateWithYear(openUntil) })}
      onPress={() => router.push(`/surveys/${id}`)}
    />
  );
}

export function SurveyListScreen() {
  const { t } = useTranslation("surveys");
  const query = useSurveys();
  const emptyState = (
    <EmptyState icon={ClipboardCheck} title={t("empty.title")} message={t("empty.message")} />
  );
  return (
    <Screen title={t("list.title")} onRefresh={query.refetch}>
      <QueryState query={query} isEmpty={(surveys) => surveys.length === 0} empty={emptyState}>
        {(surveys) => (
          <Card isList>
            {surveys.map((survey) => (
              <SurveyRow key={survey.id} survey={survey} />
            ))}
          </Card>
        )}
      </QueryState>
    </Screen>
  );
}
