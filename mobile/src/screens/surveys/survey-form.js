import { zodResolver } from "@hookform/resolvers/zod";
import { createAnswersSchema } from "@kavli/rules/survey";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { DiscardGuard } from "@/components/discard-guard";
import { ErrorBanner } from "@/components/error-banner";
import { Screen } from "@/components/screen";
import { colors, radii, spacing } from "@/design/tokens";
import { AnswerField } from "@/screens/surveys/answer-field";

function createBlankAnswers(questions) {
  return Object.fromEntries(questions.map(({ id, type }) => [id, type === "text" ? "" : null]));
}

function QuestionHeading({ questions, questionIndex }) {
  const { t } = useTranslation("surveys");
  const { text, isOptional } = questions[questionIndex];
  return (
    <View style={styles.heading}>
      <View aria-hidden style={styles.progressBar}>
        {questions.map(({ id }, index) => (
          <View key={id} style={[styles.segment, index <= questionIndex && styles.filledSegment]} />
        ))}
      </View>
      <AppText variant="label" color="textMuted">
        {t("progress", { number: questionIndex + 1, total: questions.length })}
        {isOptional && ` · ${t("optional")}`}
      </AppText>
      <AppText role="heading" variant="heading">
        {text}
      </AppText>
    </View>
  );
}

/** Shows one question of `survey` at a time, and passes the answers to `mutation`. */
export function SurveyForm({ survey: { title, questions }, mutation }) {
  const { t } = useTranslation("surveys");
  const [questionIndex, setQuestionIndex] = useState(0);
  const { control, formState, handleSubmit, trigger } = useForm({
    mode: "onChange",
    resolver: zodResolver(createAnswersSchema(questions)),
    defaultValues: createBlankAnswers(questions)
  });
  const question = questions[questionIndex];
  const isLastQuestion = questionIndex === questions.length - 1;
  const submitAnswers = handleSubmit((answers) => mutation.mutate(answers));

  function showQuestion(index) {
    setQuestionIndex(index);
    AccessibilityInfo.announceForAccessibility(questions[index].text);
  }

  async function showNextQuestion() {
    if (await trigger(question.id)) showQuestion(questionIndex + 1);
  }

  const footer = (
    <>
      {isLastQuestion && <ErrorBanner error={mutation.error} />}
      <View style={styles.actions}>
        {questionIndex > 0 && (
          <Button
            label={t("previous")}
            variant="secondary"
            isDisabled={mutation.isPending}
            onPress={() => showQuestion(questionIndex - 1)}
            style={styles.action}
          />
        )}
        <Button
          label={isLastQuestion ? t("submit") : t("next")}
          isLoading={mutation.isPending}
          onPress={isLastQuestion ? submitAnswers : showNextQuestion}
          style={styles.action}
        />
      </View>
    </>
  );
  return (
    <>
      {/* The key resets the scroll position and the bound field for each question. */}
      <Screen key={question.id} title={title} footer={footer}>
        <QuestionHeading questions={questions} questionIndex={questionIndex} />
        <AnswerField control={control} question={question} />
      </Screen>
      <DiscardGuard hasUnsavedChanges={formState.isDirty} />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm },
  progressBar: { flexDirection: "row", gap: spacing.xs, marginBottom: spacing.md },
  segment: {
    flex: 1,
    height: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.border
  },
  filledSegment: { backgroundColor: colors.accent },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  action: { flexGrow: 1, flexBasis: "45%" }
});
