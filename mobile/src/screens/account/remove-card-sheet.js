import { isolateLeftToRight } from "@kavli/rules/languages";
import { router } from "expo-router";
import CreditCard from "lucide-react-native/icons/credit-card";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "@/components/confirm-sheet";
import { useRemoveCard } from "@/hooks/use-cards";

/** Confirms the removal of `card`. If the server needs a replacement first, it offers Add card. */
export function RemoveCardSheet({ card, isVisible, onClose }) {
  const { t } = useTranslation("account");
  const removal = useRemoveCard();
  const sheetProps = {
    isVisible,
    icon: CreditCard,
    title: t("cards.removeTitle", { name: isolateLeftToRight(card.brandLast4) }),
    error: removal.error,
    onClose,
    onHidden: removal.reset
  };

  function openAddCard() {
    onClose();
    router.navigate("/add-card");
  }

  if (removal.error?.code === "replacement_card_required") {
    return (
      <ConfirmSheet
        {...sheetProps}
        confirmLabel={t("common:actions.addCard")}
        onConfirm={openAddCard}
      />
    );
  }
  return (
    <ConfirmSheet
      {...sheetProps}
      isDestructive
      message={t("cards.removeMessage")}
      confirmLabel={t("cards.removeConfirm")}
      isLoading={removal.isPending}
      onConfirm={() => removal.mutate(card.id, { onSuccess: onClose })}
    />
  );
}
