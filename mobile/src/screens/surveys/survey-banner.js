import { router } from "expo-router";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/card";
import { ListRow } from "@/components/list-row";
import { colors } from "@/design/tokens";
import { useRefetchOnFocus } from "@/hooks/use-refetch-on-focus";
import { useSurveys } from "@/hooks/use-surveys";

/** Home's invitation to the pending surveys. Renders nothing when there is none. */
export function SurveyBanner() {
  const { t } = useTranslation("surveys");
  const query = useSurveys();
  useRefetchOnFocus(query);
  const surveys = query.data ?? [];
  if (surveys.length === 0) return null;
  const [{ id, title, questions }] = surveys;
  const hasSeveral = surveys.length > 1;
  const questionCount = t("questionCount", { count: questions.length });
  return (
    <Card isList>
      <ListRow
        icon={ClipboardList}
        iconColor={colors.violet}
        title={hasSeveral ? t("banner.severalTitle") : title}
        subtitle={
          hasSeveral
            ? t("banner.severalSubtitle", { total: surveys.length })
            : t("banner.subtitle", { questionCount })
        }
        onPress={() => router.push(hasSeveral ? "/surveys" : `/surveys/${id}`)}
      />
    </Card>
  );
}
