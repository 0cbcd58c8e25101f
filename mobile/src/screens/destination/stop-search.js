import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { IconButton } from "@/components/icon-button";
import { TextField } from "@/components/text-field";
import { spacing } from "@/design/tokens";

export function StopSearch({ query, onChange }) {
  const { t } = useTranslation("ride");
  const clearButton = query !== "" && (
    <IconButton
      icon={X}
      label={t("destination.clearSearch")}
      onPress={() => onChange("")}
      style={styles.clear}
    />
  );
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
      trailing={clearButton}
    />
  );
}

const styles = StyleSheet.create({
  clear: { marginEnd: -spacing.md, borderWidth: 0, backgroundColor: "transparent" }
});
