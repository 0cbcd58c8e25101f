import { router } from "expo-router";
import MessageSquare from "lucide-react-native/icons/message-square";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/button";
import { EmptyState } from "@/components/empty-state";
import { QueryState } from "@/components/query-state";
import { RefreshableList } from "@/components/refreshable-list";
import { Screen } from "@/components/screen";
import { spacing } from "@/design/tokens";
import { useFeedback } from "@/hooks/use-feedback";
import { FeedbackCard } from "@/screens/feedback/feedback-card";

function FeedbackItem({ feedback }) {
  const { t } = useTranslation("feedback");
  return (
    <View style={styles.item}>
      <FeedbackCard feedback={feedback}>
        {feedback.rideId !== null && (
          <Button
            label={t("list.showRide")}
            variant="secondary"
            isCompact
            onPress={() => router.push(`/rides/${feedback.rideId}`)}
          />
        )}
      </FeedbackCard>
    </View>
  );
}

export function FeedbackListScreen() {
  const { t } = useTranslation("feedback");
  const query = useFeedback();
  return (
    <Screen
      title={t("list.title")}
      isScrollable={false}
      footer={<Button label={t("form.title")} onPress={() => router.push("/feedback/new")} />}
    >
      <QueryState
        query={query}
        isEmpty={(feedbackList) => feedbackList.length === 0}
        empty={
          <EmptyState
            icon={MessageSquare}
            title={t("list.emptyTitle")}
            message={t("list.emptyMessage")}
          />
        }
      >
        {(feedbackList) => (
          <RefreshableList
            data={feedbackList}
            renderItem={({ item }) => <FeedbackItem feedback={item} />}
            keyExtractor={(feedback) => feedback.id}
            onRefresh={query.refetch}
          />
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: spacing.md }
});
