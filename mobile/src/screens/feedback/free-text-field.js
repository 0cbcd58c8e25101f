import { MAX_FREE_TEXT_LENGTH } from "@kavli/rules/feedback";
import { isolateLeftToRight } from "@kavli/rules/languages";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormTextField } from "@/components/form-text-field";

/** A multiline field with a character count. It has no `maxLength`, which would cut pasted text. */
export function FreeTextField({ control, name, label, requiredMessage }) {
  const { t } = useTranslation("feedback");
  const { length } = useWatch({ control, name }).trim();
  const counter = isolateLeftToRight(`${length} / ${MAX_FREE_TEXT_LENGTH}`);
  return (
    <FormTextField
      control={control}
      name={name}
      label={label}
      multiline
      hint={counter}
      errorMessage={
        length > MAX_FREE_TEXT_LENGTH ? t("form.tooLong", { counter }) : requiredMessage
      }
    />
  );
}
