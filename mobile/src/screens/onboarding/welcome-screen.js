import { zodResolver } from "@hookform/resolvers/zod";
import { codeRequestSchema, formatPhone, SIGN_IN_FIELD_MESSAGES } from "@kavli/rules/phone";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import Smartphone from "lucide-react-native/icons/smartphone";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";

import { Button } from "@/components/button";
import { FormTextField } from "@/components/form-text-field";
import { Screen } from "@/components/screen";
import { spacing } from "@/design/tokens";
import { ExpiredSessionNotice } from "@/screens/onboarding/expired-session-notice";
import { LanguagePicker } from "@/screens/onboarding/language-picker";
import { SignInErrorBanner, useSignInError } from "@/screens/onboarding/sign-in-error";
import { WelcomeHero } from "@/screens/onboarding/welcome-hero";
import { requestSignInCode } from "@/services/auth-api";
import { useSessionStore } from "@/state/session-store";

function PhoneForm() {
  const { t, i18n } = useTranslation("onboarding");
  const { error, retryDelayMs, setError } = useSignInError();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { phone: "" }
  });
  const codeRequest = useMutation({
    mutationFn: requestSignInCode,
    onMutate: () => setError(null),
    onSuccess: (_, phone) =>
      router.navigate({ pathname: "/verify", params: { phone: formatPhone(phone) } }),
    onError: setError
  });
  const submitForm = handleSubmit(({ phone }) => {
    // The next screen avoids only a keyboard that opens after it mounts.
    Keyboard.dismiss();
    if (!codeRequest.isPending) codeRequest.mutate(phone);
  });

  return (
    <View style={styles.form}>
      <FormTextField
        control={control}
        name="phone"
        label={t("welcome.phone")}
        hint={t("welcome.phoneHint")}
        errorMessage={SIGN_IN_FIELD_MESSAGES.phone[i18n.language]}
        placeholder="05X-XXX-XXXX"
        icon={Smartphone}
        inputMode="tel"
        autoComplete="tel"
        isLeftToRight
        onSubmitEditing={submitForm}
      />
      <SignInErrorBanner error={error} retryDelayMs={retryDelayMs} />
      <Button
        label={t("welcome.sendCode")}
        isLoading={codeRequest.isPending}
        onPress={submitForm}
      />
    </View>
  );
}

export function WelcomeScreen() {
  const isExpired = useSessionStore((session) => session.status === "expired");
  return (
    <Screen hasBack={false} footer={<PhoneForm />}>
      <View style={styles.language}>
        <LanguagePicker isCompact />
      </View>
      {isExpired && <ExpiredSessionNotice />}
      <WelcomeHero />
    </Screen>
  );
}

const styles = StyleSheet.create({
  language: { alignItems: "flex-end", paddingTop: spacing.sm },
  form: { gap: spacing.lg }
});
