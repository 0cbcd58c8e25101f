import LogOut from "lucide-react-native/icons/log-out";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/banner";
import { ConfirmSheet } from "@/components/confirm-sheet";
import { DirectionalIcon } from "@/components/directional-icon";
import { ListRow } from "@/components/list-row";
import { useSignOut } from "@/hooks/use-sign-out";
import { useActiveRide, usePendingEventCount, useRideEngine } from "@/rides/ride-hooks";

const SignOutIcon = (iconProps) => <DirectionalIcon icon={LogOut} {...iconProps} />;

export function SignOutRow() {
  const { t } = useTranslation("account");
  const [isConfirming, setIsConfirming] = useState(false);
  const rideEngine = useRideEngine();
  const hasPendingEvents = usePendingEventCount() > 0;
  const activeRide = useActiveRide();
  const signOut = useSignOut();

  function openConfirmation() {
    setIsConfirming(true);
    if (hasPendingEvents) rideEngine.synchronize();
  }

  return (
    <>
      <ListRow
        icon={SignOutIcon}
        title={t("signOut.action")}
        hasChevron={false}
        onPress={openConfirmation}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        icon={SignOutIcon}
        title={t("signOut.title")}
        message={t("signOut.message")}
        confirmLabel={t("signOut.confirm")}
        isLoading={signOut.isPending}
        error={signOut.error}
        onConfirm={() => signOut.mutate()}
        onClose={() => setIsConfirming(false)}
      >
        {activeRide && <Banner tone="warning" message={t("signOut.activeRide")} />}
        {hasPendingEvents && <Banner message={t("signOut.unsentRides")} />}
      </ConfirmSheet>
    </>
  );
}
