import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { TextField } from "@/components/text-field";
import { useFormat } from "@/hooks/use-format";
import { StopSuggestions } from "@/screens/plan/stop-suggestions";

const MAX_SEARCH_LENGTH = 80;

/** The origin or destination `field` from `useEndpoints`, with matching stops while it is typed in. */
export function EndpointField({ field: { input, setInput }, ...textFieldProps }) {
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
        {...textFieldProps}
      />
      {Boolean(searchText) && <StopSuggestions searchText={searchText} onSelect={selectStop} />}
    </>
  );
}
