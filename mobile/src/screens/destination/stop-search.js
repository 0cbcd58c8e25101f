import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";

import { TextField } from "@/components/text-field";

export function StopSearch({ query, onChange }) {
  const { t } = useTranslation("ride");
  const clearAction = { icon: X, label: t("destination.clearSearch"), onPress: () => onChange("") };
  return (
    <TextField
      label={t("destination.search")}
      isLabelHidden
      placeholder={t("destination.search")}
      icon={Search}
      value={query}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      action={query === "" ? null : clearAction}
    />
  );
}
