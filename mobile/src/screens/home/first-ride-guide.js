import MapPin from "lucide-react-native/icons/map-pin";
import Wallet from "lucide-react-native/icons/wallet";
import QrCode from "lucide-react-native/icons/qr-code";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/card";
import { ListRow } from "@/components/list-row";
import { Section } from "@/components/section";
import { colors } from "@/design/tokens";

const STEPS = [
  { name: "scan", icon: QrCode, color: colors.violet },
  { name: "pick", icon: MapPin, color: colors.blue },
  { name: "pay", icon: Wallet, color: colors.accent }
];

export function FirstRideGuide() {
  const { t } = useTranslation("home");
  return (
    <Section title={t("guide.title")}>
      <Card isList>
        {STEPS.map(({ name, icon, color }) => (
          <ListRow
            key={name}
            icon={icon}
            iconColor={color}
            title={t(`guide.${name}Title`)}
            subtitle={t(`guide.${name}Text`)}
          />
        ))}
      </Card>
    </Section>
  );
}
