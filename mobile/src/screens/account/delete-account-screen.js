import Archive from "lucide-react-native/icons/archive";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { ConfirmSheet } from "@/components/confirm-sheet";
import { ListRow } from "@/components/list-row";
import { Screen } from "@/components/screen";
import { colors } from "@/design/tokens";
import { useDeleteAccount, useDeletionRefusal } from "@/hooks/use-account-deletion";
import { useActiveRide, useAreRidesLoaded, usePendingEventCount } from "@/rides/ride-hooks";
import { DeletionRefusal } from "@/screens/account/deletion-refusal";

export function DeleteAccountScreen() {
  const { t } = useTranslation("account");
  const [isConfirming, setIsConfirming] = useState(false);
  const areRidesLoaded = useAreRidesLoaded();
  const activeRide = useActiveRide();
  const hasPendingEvents = usePendingEventCount() > 0;
  const refusalQuery = useDeletionRefusal();
  const deleteAccount = useDeleteAccount();
  const canDelete =
    areRidesLoaded && !activeRide && !hasPendingEvents && refusalQuery.data === null;

  const deleteButton = (
    <Button
      variant="danger"
      label={t("deletion.action")}
      isDisabled={!canDelete}
      onPress={() => setIsConfirming(true)}
    />
  );
  return (
    <Screen title={t("deletion.title")} footer={deleteButton} onRefresh={refusalQuery.refetch}>
      <DeletionRefusal
        activeRide={activeRide}
        hasPendingEvents={hasPendingEvents}
        refusalQuery={refusalQuery}
      />
      <Card isList>
        <ListRow
          icon={Trash}
          iconColor={colors.danger}
          title={t("deletion.erasedTitle")}
          subtitle={t("deletion.erased")}
        />
        <ListRow icon={Archive} title={t("deletion.keptTitle")} subtitle={t("deletion.kept")} />
      </Card>
      <ConfirmSheet
        isDestructive
        isVisible={isConfirming && canDelete}
        icon={Trash}
        title={t("deletion.confirmTitle")}
        message={t("deletion.confirmMessage")}
        confirmLabel={t("deletion.confirm")}
        isLoading={deleteAccount.isPending}
        error={deleteAccount.error}
        onConfirm={() => deleteAccount.mutate()}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
