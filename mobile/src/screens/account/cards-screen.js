import { isolateLeftToRight } from "@kavli/rules/languages";
import { router } from "expo-router";
import CreditCard from "lucide-react-native/icons/credit-card";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { ConfirmSheet } from "@/components/confirm-sheet";
import { EmptyState } from "@/components/empty-state";
import { QueryState } from "@/components/query-state";
import { Screen } from "@/components/screen";
import { useCards, useRemoveCard } from "@/hooks/use-cards";
import { PaymentCard } from "@/screens/account/payment-card";

export function CardsScreen() {
  const { t } = useTranslation("account");
  const cardsQuery = useCards();
  const removeCard = useRemoveCard();
  // The card stays selected while its sheet closes, so that the title does not change.
  const [selectedCard, setSelectedCard] = useState(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const closeConfirmation = () => setIsConfirming(false);

  function openConfirmation(card) {
    removeCard.reset();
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
        <ConfirmSheet
          isDestructive
          isVisible={isConfirming}
          icon={CreditCard}
          title={t("cards.removeTitle", { name: isolateLeftToRight(selectedCard.brandLast4) })}
          message={t("cards.removeMessage")}
          confirmLabel={t("cards.removeConfirm")}
          isLoading={removeCard.isPending}
          error={removeCard.error}
          onConfirm={() => removeCard.mutate(selectedCard.id, { onSuccess: closeConfirmation })}
          onClose={closeConfirmation}
        />
      )}
    </Screen>
  );
}
