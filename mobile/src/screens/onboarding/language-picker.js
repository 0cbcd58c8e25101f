import { LANGUAGES } from "@kavli/rules/languages";
import { useMutation } from "@tanstack/react-query";
import Globe from "lucide-react-native/icons/globe";
import { useTranslation } from "react-i18next";

import { PickerField } from "@/components/picker-field";
import { useDevice } from "@/device/device-context";
import { useFormat } from "@/hooks/use-format";
import { LANGUAGE_NAMES } from "@/i18n/languages";
import { changeLanguage } from "@/state/language-store";

const OPTIONS = LANGUAGES.map((language) => ({ value: language, label: LANGUAGE_NAMES[language] }));

export function LanguagePicker({ isCompact }) {
  const { t } = useTranslation("onboarding");
  const { layoutDirection } = useDevice();
  const { language, formatError } = useFormat();
  const { mutate: selectLanguage, error } = useMutation({
    mutationFn: (selectedLanguage) => changeLanguage(selectedLanguage, layoutDirection)
  });
  return (
    <PickerField
      label={t("language")}
      icon={Globe}
      isCompact={isCompact}
      value={language}
      options={OPTIONS}
      error={error && formatError(error)}
      onChange={selectLanguage}
    />
  );
}
