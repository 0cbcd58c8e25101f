import CalendarDays from "lucide-react-native/icons/calendar-days";
import CreditCard from "lucide-react-native/icons/credit-card";
import Moon from "lucide-react-native/icons/moon";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/app-text";
import { Banner } from "@/components/banner";
import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { ErrorBanner } from "@/components/error-banner";
import { ListRow } from "@/components/list-row";
import { Screen } from "@/components/screen";
import { colors } from "@/design/tokens";
import { useNarrowWindow } from "@/design/use-narrow-window";
import { goBack } from "@/navigation/go-back";
import { CardIllustration } from "@/screens/onboarding/card-illustration";
import { useCardEntry } from "@/screens/onboarding/use-card-entry";

function leaveAfterSuccess(sessionState) {
  if (sessionState === "succeeded") goBack();
}

export function AddCardScreen() {
  const { t } = useTranslation("onboarding");
  const isNarrow = useNarrowWindow();
  const cardEntry = useCardEntry();
  const isCardMissing = cardEntry.isSuccess && cardEntry.data !== "succeeded";
  const footer = (
    <>
      <ErrorBanner error={cardEntry.error} />
      {isCardMissing && <Banner tone="warning" message={t("card.notAdded")} />}
      <Button
        label={t("common:actions.addCard")}
        icon={CreditCard}
        isLoading={cardEntry.isPending}
        onPress={() => cardEntry.mutate(undefined, { onSuccess: leaveAfterSuccess })}
      />
      <Button label={t("card.skip")} variant="ghost" isCompact onPress={goBack} />
    </>
  );
  return (
    <Screen title={t("card.title")} footer={footer} contentStyle={styles.content}>
      {!isNarrow && <CardIllustration />}
      <AppText color="textSoft" isCentered>
        {t("card.subtitle")}
      </AppText>
      <Card isList>
        <ListRow
          icon={CalendarDays}
          title={t("card.creditTitle")}
          subtitle={t("card.creditText")}
        />
        <ListRow
          icon={Moon}
          iconColor={colors.violet}
          title={t("card.debitTitle")}
          subtitle={t("card.debitText")}
        />
        <ListRow
          icon={ShieldCheck}
          iconColor={colors.success}
          title={t("card.secureTitle")}
          subtitle={t("card.secureText")}
        />
      </Card>
      <AppText variant="caption" color="textMuted" isCentered>
        {t("card.skipHint")}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: "center" }
});
