import { isolateLeftToRight } from "@kavli/rules/languages";
import CreditCard from "lucide-react-native/icons/credit-card";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { ErrorBanner } from "@/components/error-banner";
import { IconButton } from "@/components/icon-button";
import { ListRow } from "@/components/list-row";
import { StatusPill } from "@/components/status-pill";
import { colors, spacing } from "@/design/tokens";
import { useSetDefaultCard } from "@/hooks/use-cards";

export function PaymentCard({ card, onRemove }) {
  const { t } = useTranslation("account");
  const setDefaultCard = useSetDefaultCard();
  const isActive = card.status === "active";
  const name = isolateLeftToRight(card.brandLast4);
  const expiry = isolateLeftToRight(card.expiry);
  return (
    <Card>
      <ListRow
        icon={CreditCard}
        iconColor={isActive ? colors.accent : colors.danger}
        title={name}
        subtitle={t(`cards.types.${card.cardType}`, { expiry })}
        trailing={
          <IconButton icon={Trash} label={t("cards.remove", { name })} onPress={onRemove} />
        }
        style={styles.header}
      />
      <View style={styles.statuses}>
        {card.isDefault && <StatusPill tone="info" label={t("cards.default")} />}
        {!isActive && <StatusPill tone="danger" label={t(`cards.statuses.${card.status}`)} />}
        {isActive && !card.isDefault && (
          <Button
            isCompact
            variant="secondary"
            label={t("cards.makeDefault")}
            isLoading={setDefaultCard.isPending}
            onPress={() => setDefaultCard.mutate(card.id)}
          />
        )}
      </View>
      <ErrorBanner error={setDefaultCard.error} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: 0, paddingVertical: 0 },
  statuses: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm }
});
