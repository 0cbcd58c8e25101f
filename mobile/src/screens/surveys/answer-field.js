import { RATINGS } from "@kavli/rules/survey";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ChoiceGroup } from "@/components/choice-group";
import { FreeTextField } from "@/screens/feedback/free-text-field";

function SelectionField({ control, question: { id, type, text, options, isOptional } }) {
  const { t } = useTranslation("surveys");
  const { field, fieldState } = useController({ control, name: id });
  const isRating = type === "rating";
  const choices = isRating
    ? RATINGS.map((rating) => ({
        value: rating,
        label: String(rating),
        accessibilityLabel: t("ratingLabel", { rating })
      }))
    : options.map((label, index) => ({ value: index, label }));

  function selectValue(value) {
    const shouldClear = isOptional && value === field.value;
    field.onChange(shouldClear ? null : value);
  }

  return (
    <ChoiceGroup
      label={text}
      isLabelHidden
      layout={isRating ? "segmented" : "list"}
      options={choices}
      value={field.value}
      onChange={selectValue}
      hint={isRating ? t("ratingHint") : undefined}
      error={fieldState.invalid ? t("selectionRequired") : undefined}
    />
  );
}

/** The input for one `question`, bound to the form field that has the question's id. */
export function AnswerField({ control, question }) {
  const { t } = useTranslation("surveys");
  if (question.type !== "text") return <SelectionField control={control} question={question} />;
  return (
    <FreeTextField
      control={control}
      name={question.id}
      label={t("textLabel")}
      requiredMessage={t("textRequired")}
    />
  );
}
