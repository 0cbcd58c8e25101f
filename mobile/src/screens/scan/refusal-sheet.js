import { RIDE_REFUSAL_MESSAGES } from "@kavli/rules/ride-messages";
import { useIsFocused } from "expo-router";
import Ban from "lucide-react-native/icons/ban";
import CreditCard from "lucide-react-native/icons/credit-card";
import Ticket from "lucide-react-native/icons/ticket";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Sheet } from "@/components/sheet";
import { useFormat } from "@/hooks/use-format";
import { goBack } from "@/navigation/go-back";
import {
  AddCardAction,
  EndRideAction,
  ReconnectAction,
  ScanAnotherAction
} from "@/screens/scan/refusal-actions";

const REFUSALS = {
  card_required: { icon: CreditCard, tone: "info", Action: AddCardAction },
  card_declined: { icon: CreditCard, tone: "danger", Action: AddCardAction },
  card_expired: { icon: CreditCard, tone: "warning", Action: AddCardAction },
  connection_required: { icon: WifiOff, tone: "warning", Action: ReconnectAction },
  not_available: { icon: Ban, tone: "warning", Action: ScanAnotherAction },
  ride_active: { icon: Ticket, tone: "info", Action: EndRideAction }
};

function ShownRefusalSheet({ shownCode, isRefused }) {
  const { t } = useTranslation("ride");
  const { getName } = useFormat();
  const isFocused = useIsFocused();
  const [isDismissed, setIsDismissed] = useState(false);

  const { icon, tone, Action } = REFUSALS[shownCode];
  const dismissSheet = () => setIsDismissed(true);
  return (
    <Sheet
      isVisible={isRefused && isFocused && !isDismissed}
      onClose={dismissSheet}
      onHidden={isDismissed ? goBack : undefined}
      icon={icon}
      tone={tone}
      title={getName(RIDE_REFUSAL_MESSAGES[shownCode])}
      message={t(`refusal.hints.${shownCode}`)}
    >
      <Action onDismiss={dismissSheet} />
    </Sheet>
  );
}

/** Open while `refusalCode` is set. The rider cannot go on, so closing it leaves the screen. */
export function RefusalSheet({ refusalCode }) {
  // The latest refusal stays rendered while the sheet slides out.
  const [shownCode, setShownCode] = useState(refusalCode);
  if (refusalCode && refusalCode !== shownCode) setShownCode(refusalCode);
  if (!shownCode) return null;
  return <ShownRefusalSheet shownCode={shownCode} isRefused={Boolean(refusalCode)} />;
}
