import { zodResolver } from "@hookform/resolvers/zod";
import { endsApprovedDiscount, PROFILE_FIELD_MESSAGES, profileSchema } from "@kavli/rules/profile";
import { useEffect, useEffectEvent, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/button";
import { ConfirmSheet } from "@/components/confirm-sheet";
import { DiscardGuard } from "@/components/discard-guard";
import { ErrorBanner } from "@/components/error-banner";
import { FormTextField } from "@/components/form-text-field";
import { Screen } from "@/components/screen";
import { useSaveProfile } from "@/hooks/use-me";
import { FareProfileChoice } from "@/screens/onboarding/fare-profile-choice";

function getDefaultValues({ firstName, lastName, nationalId, email, profile }) {
  return {
    firstName: firstName ?? "",
    lastName: lastName ?? "",
    nationalId: nationalId ?? "",
    email: email ?? "",
    profile
  };
}

function PersonalFields({ control, setFocus }) {
  const { t, i18n } = useTranslation("onboarding");

  function getFieldProps(name, nextName) {
    return {
      control,
      name,
      label: t(`profile.${name}`),
      errorMessage: PROFILE_FIELD_MESSAGES[name][i18n.language],
      autoCorrect: false,
      enterKeyHint: nextName ? "next" : "done",
      submitBehavior: nextName ? "submit" : "blurAndSubmit",
      onSubmitEditing: nextName && (() => setFocus(nextName))
    };
  }

  return (
    <>
      <FormTextField
        {...getFieldProps("firstName", "lastName")}
        autoComplete="given-name"
        autoCapitalize="words"
      />
      <FormTextField
        {...getFieldProps("lastName", "nationalId")}
        autoComplete="family-name"
        autoCapitalize="words"
      />
      <FormTextField
        {...getFieldProps("nationalId", "email")}
        hint={t("profile.nationalIdHint")}
        inputMode="numeric"
        autoComplete="off"
        isLeftToRight
      />
      <FormTextField
        {...getFieldProps("email")}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        isLeftToRight
      />
    </>
  );
}

/** A screen that edits and saves the profile of `user`. `children` appear above the fields. */
export function ProfileForm({
  user,
  submitLabel,
  onSaved,
  hasBack = true,
  children,
  ...screenProps
}) {
  const { t } = useTranslation("onboarding");
  const { mutate: saveProfile, isPending, isSuccess, error } = useSaveProfile();
  const [unconfirmedDetails, setUnconfirmedDetails] = useState(null);
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: getDefaultValues(user)
  });

  // An effect, so that DiscardGuard is already off when `onSaved` leaves the screen.
  const notifySaved = useEffectEvent(() => onSaved?.());
  useEffect(() => {
    if (isSuccess) notifySaved();
  }, [isSuccess]);

  const submitForm = handleSubmit((details) => {
    if (endsApprovedDiscount(user, details)) setUnconfirmedDetails(details);
    else saveProfile(details);
  });

  function confirmSave() {
    if (unconfirmedDetails) saveProfile(unconfirmedDetails);
    setUnconfirmedDetails(null);
  }

  const footer = (
    <>
      <ErrorBanner error={error} />
      <Button label={submitLabel} isLoading={isPending} onPress={submitForm} />
    </>
  );
  return (
    <Screen hasBack={hasBack} footer={footer} {...screenProps}>
      {children}
      <PersonalFields control={control} setFocus={setFocus} />
      <FareProfileChoice control={control} user={user} />
      <ConfirmSheet
        isVisible={unconfirmedDetails !== null}
        title={t("profile.endsDiscountTitle")}
        message={t("profile.endsDiscount")}
        confirmLabel={t("profile.endsDiscountConfirm")}
        isDestructive
        onConfirm={confirmSave}
        onClose={() => setUnconfirmedDetails(null)}
      />
      {hasBack && <DiscardGuard hasUnsavedChanges={formState.isDirty && !isSuccess} />}
    </Screen>
  );
}
