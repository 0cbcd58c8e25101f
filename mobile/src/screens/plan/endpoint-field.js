import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet } from "react-native";

import { IconButton } from "@/components/icon-button";
import { TextField } from "@/components/text-field";
import { spacing } from "@/design/tokens";
import { useFormat } from "@/hooks/use-format";
import { StopSuggestions } from "@/screens/plan/stop-suggestions";

const MAX_SEARCH_LENGTH = 80;

/** The origin or destination `field` from `useEndpoints`, with matching stops while it is typed in. */
export function EndpointField({ field: { input, setInput }, action, ...textFieldProps }) {
  const { t } = useTranslation("plan");
  const { getName } = useFormat();
  const searchText = input.text?.trim();

  function selectStop(stop) {
    Keyboard.dismiss();
    setInput({ stop });
  }

  return (
    <>
      <TextField
        value={input.text ?? (input.stop ? getName(input.stop.name) : t("currentPosition"))}
        onChangeText={(text) => setInput({ text })}
        placeholder={t("search.placeholder")}
        autoCorrect={false}
        maxLength={MAX_SEARCH_LENGTH}
        returnKeyType="search"
        selectTextOnFocus
        trailing={<IconButton {...action} style={styles.action} />}
        {...textFieldProps}
      />
      {Boolean(searchText) && <StopSuggestions searchText={searchText} onSelect={selectStop} />}
    </>
  );
}

const styles = StyleSheet.create({
  action: { marginEnd: -spacing.md, borderWidth: 0, backgroundColor: "transparent" }
});
