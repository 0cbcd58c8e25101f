import { useTranslation } from "react-i18next";

import { useMe } from "@/hooks/use-me";
import { useRefetchOnFocus } from "@/hooks/use-refetch-on-focus";
import { goBack } from "@/navigation/go-back";
import { ProfileStatusBanner } from "@/screens/account/profile-status";
import { ProfileForm } from "@/screens/onboarding/profile-form";
import { useSessionStore } from "@/state/session-store";

export function ProfileScreen() {
  const { t } = useTranslation("account");
  // The query refreshes the session's user, which is also available offline.
  useRefetchOnFocus(useMe());
  const user = useSessionStore((session) => session.user);
  if (!user) return null;

  const isRejected = user.profileStatus === "rejected";
  return (
    <ProfileForm
      hasBack
      title={t("profile.title")}
      user={user}
      submitLabel={isRejected ? t("profile.saveAndReapply") : t("common:actions.save")}
      onSaved={goBack}
    >
      <ProfileStatusBanner user={user} />
    </ProfileForm>
  );
}
