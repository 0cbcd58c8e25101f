import { zodResolver } from "@hookform/resolvers/zod";
import {
  FEEDBACK_CATEGORIES,
  feedbackRequestSchema,
  getDisputeEligibility
} from "@kavli/rules/feedback";
import { MINUTE_MS } from "@kavli/rules/time";
import { useController, useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { DiscardGuard } from "@/components/discard-guard";
import { ErrorBanner } from "@/components/error-banner";
import { PickerField } from "@/components/picker-field";
import { Screen } from "@/components/screen";
import { useSendFeedback } from "@/hooks/use-feedback";
import { useFormat } from "@/hooks/use-format";
import { useNow } from "@/rides/ride-hooks";
import { FreeTextField } from "@/screens/feedback/free-text-field";
import { SentScreen } from "@/screens/feedback/sent-screen";
import { RideSummary } from "@/screens/trips/ride-row";

/** The form for a message to the operator, about `ride` if it is given. */
export function FeedbackForm({ ride }) {
  const { t } = useTranslation("feedback");
  const format = useFormat();
  const now = useNow(MINUTE_MS);
  const mutation = useSendFeedback();
  const eligibility = ride ? getDisputeEligibility(ride, now) : null;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(feedbackRequestSchema),
    defaultValues: {
      category: eligibility === "eligible" ? "fare" : "other",
      text: "",
      rideId: ride?.id ?? null
    }
  });
  const { field: categoryField } = useController({ control, name: "category" });
  const text = useWatch({ control, name: "text" });

  if (mutation.isSuccess) {
    const isDispute = mutation.data.kind === "dispute";
    return (
      <SentScreen
        title={isDispute ? t("sent.disputeTitle") : t("sent.title")}
        message={isDispute ? t("sent.disputeMessage") : t("sent.message")}
      />
    );
  }

  const isFareReport = categoryField.value === "fare";
  const fareHint = isFareReport ? t(`fareHints.${eligibility ?? "noRide"}`) : undefined;
  const isBlocked = isFareReport && (eligibility === "locked" || eligibility === "disputed");
  const footer = (
    <>
      <ErrorBanner error={mutation.error} />
      <Button
        label={t("form.send")}
        isLoading={mutation.isPending}
        isDisabled={isBlocked}
        onPress={handleSubmit((submission) => mutation.mutate(submission))}
      />
    </>
  );
  return (
    <Screen title={ride ? t("form.rideTitle") : t("form.title")} footer={footer}>
      {ride && (
        <Card>
          <RideSummary ride={ride} format={format} />
        </Card>
      )}
      <PickerField
        label={t("form.category")}
        value={categoryField.value}
        onChange={categoryField.onChange}
        options={FEEDBACK_CATEGORIES.map((value) => ({ value, label: t(`categories.${value}`) }))}
        hint={isBlocked ? undefined : fareHint}
        error={isBlocked ? fareHint : undefined}
      />
      <FreeTextField
        control={control}
        name="text"
        label={t("form.text")}
        requiredMessage={t("form.textRequired")}
      />
      <DiscardGuard hasUnsavedChanges={text.trim() !== ""} />
    </Screen>
  );
}
