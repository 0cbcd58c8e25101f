import { parsePhone, SIGN_IN_CODE_LENGTH } from "@kavli/rules/phone";
import { SECOND_MS } from "@kavli/rules/time";
import { useMutation } from "@tanstack/react-query";
import { Redirect, useLocalSearchParams } from "expo-router";
import MessageSquareText from "lucide-react-native/icons/message-square-text";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Banner } from "@/components/banner";
import { Button } from "@/components/button";
import { CodeInput } from "@/components/code-input";
import { IconCircle } from "@/components/icon-circle";
import { Screen } from "@/components/screen";
import { sizes, spacing } from "@/design/tokens";
import { useFormat } from "@/hooks/use-format";
import { SignInErrorBanner, useSignInError } from "@/screens/onboarding/sign-in-error";
import { useCountdown } from "@/screens/onboarding/use-countdown";
import { requestSignInCode, verifySignInCode } from "@/services/auth-api";
import { startSession } from "@/state/session-store";

const RESEND_DELAY_MS = 30 * SECOND_MS;

async function signIn(credentials) {
  await startSession(await verifySignInCode(credentials));
}

function ResendControl({ phone, onResent, onError }) {
  const { t } = useTranslation("onboarding");
  const { formatCountdown } = useFormat();
  const [remainingMs, startCountdown] = useCountdown(RESEND_DELAY_MS);
  const codeRequest = useMutation({
    mutationFn: requestSignInCode,
    onSuccess() {
      startCountdown(RESEND_DELAY_MS);
      onResent();
    },
    onError
  });

  if (remainingMs === 0) {
    return (
      <Button
        label={t("verify.resend")}
        variant="ghost"
        isLoading={codeRequest.isPending}
        onPress={() => codeRequest.mutate(phone)}
      />
    );
  }
  return (
    <>
      {codeRequest.isSuccess && <Banner tone="success" message={t("verify.resent")} />}
      <AppText variant="label" color="textMuted" isCentered style={styles.countdown}>
        {t("verify.resendIn", { time: formatCountdown(remainingMs) })}
      </AppText>
    </>
  );
}

function CodeForm({ phone }) {
  const { t } = useTranslation("onboarding");
  const { formatPhone } = useFormat();
  const [code, setCode] = useState("");
  const { error, retryDelayMs, setError } = useSignInError();
  const verification = useMutation({
    mutationFn: signIn,
    onMutate: () => setError(null),
    onError(verificationError) {
      setError(verificationError);
      if (verificationError.status < 500) setCode("");
    }
  });
  // The limit on new codes does not stop the rider from entering the last one.
  const isLocked = retryDelayMs > 0 && error.code !== "too_many_codes";

  function handleCodeChange(nextCode) {
    if (verification.isPending) return;
    setCode(nextCode);
    if (nextCode.length === SIGN_IN_CODE_LENGTH) verification.mutate({ phone, code: nextCode });
  }

  const submitButton = (
    <Button
      label={t("verify.submit")}
      isDisabled={code.length < SIGN_IN_CODE_LENGTH}
      isLoading={verification.isPending}
      onPress={() => verification.mutate({ phone, code })}
    />
  );
  return (
    <Screen title={t("verify.title")} footer={submitButton}>
      <View style={styles.instructions}>
        <IconCircle icon={MessageSquareText} size={sizes.touchTarget} />
        <View style={styles.recipient}>
          <AppText color="textSoft">{t("verify.sentTo")}</AppText>
          <AppText variant="heading">{formatPhone(phone)}</AppText>
        </View>
      </View>
      <CodeInput
        label={t("verify.code")}
        length={SIGN_IN_CODE_LENGTH}
        value={code}
        hasError={error?.code === "wrong_code" && code === ""}
        isDisabled={isLocked}
        onChange={handleCodeChange}
      />
      <SignInErrorBanner error={error} retryDelayMs={retryDelayMs} />
      {retryDelayMs === 0 && (
        <ResendControl phone={phone} onResent={() => setError(null)} onError={setError} />
      )}
    </Screen>
  );
}

export function VerifyScreen() {
  const phone = parsePhone(String(useLocalSearchParams().phone));
  return phone ? <CodeForm phone={phone} /> : <Redirect href="/welcome" />;
}

const styles = StyleSheet.create({
  instructions: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.sm
  },
  recipient: { flex: 1 },
  countdown: { paddingVertical: spacing.lg, fontVariant: ["tabular-nums"] }
});
