import { router } from "expo-router";
import CreditCard from "lucide-react-native/icons/credit-card";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { EmptyState } from "@/components/empty-state";
import { QueryState } from "@/components/query-state";
import { Screen } from "@/components/screen";
import { useCards } from "@/hooks/use-cards";
import { PaymentCard } from "@/screens/account/payment-card";
import { RemoveCardSheet } from "@/screens/account/remove-card-sheet";

export function CardsScreen() {
  const { t } = useTranslation("account");
  const cardsQuery = useCards();
  // The card stays selected while its sheet closes, so that the title does not change.
  const [selectedCard, setSelectedCard] = useState(null);
  const [isConfirming, setIsConfirming] = useState(false);

  function openConfirmation(card) {
    setSelectedCard(card);
    setIsConfirming(true);
  }

  const addButton = (
    <Button
      icon={Plus}
      label={t("common:actions.addCard")}
      onPress={() => router.navigate("/add-card")}
    />
  );
  const emptyState = (
    <EmptyState icon={CreditCard} title={t("cards.emptyTitle")} message={t("cards.emptyMessage")} />
  );
  return (
    <Screen title={t("cards.title")} footer={addButton} onRefresh={cardsQuery.refetch}>
      <QueryState query={cardsQuery} isEmpty={(cards) => cards.length === 0} empty={emptyState}>
        {(cards) => (
          <>
            {cards.map((card) => (
              <PaymentCard key={card.id} card={card} onRemove={() => openConfirmation(card)} />
            ))}
            <AppText variant="caption" color="textMuted">
              {t("cards.explanation")}
            </AppText>
          </>
        )}
      </QueryState>
      {selectedCard && (
        <RemoveCardSheet
          card={selectedCard}
          isVisible={isConfirming}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
