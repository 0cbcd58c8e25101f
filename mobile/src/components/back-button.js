import ArrowLeft from "lucide-react-native/icons/arrow-left";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/icon-button";
import { goBack } from "@/navigation/go-back";

export function BackButton() {
  const { t } = useTranslation();
  return <IconButton icon={ArrowLeft} label={t("actions.back")} onPress={goBack} isDirectional />;
}
