import LogOut from "lucide-react-native/icons/log-out";
import { useTranslation } from "react-i18next";

import { ErrorBanner } from "@/components/error-banner";
import { IconButton } from "@/components/icon-button";
import { useSignOut } from "@/hooks/use-sign-out";
import { ProfileForm } from "@/screens/onboarding/profile-form";
import { useSessionStore } from "@/state/session-store";

/** Saving the profile raises the session's access level, and the root navigator moves on. */
export function ProfileSetupScreen() {
  const { t } = useTranslation("onboarding");
  const user = useSessionStore((session) => session.user);
  const { mutate: signOut, error } = useSignOut();
  const signOutButton = (
    <IconButton
      icon={LogOut}
      label={t("profile.signOut")}
      isDirectional
      onPress={() => signOut()}
    />
  );
  return (
    <ProfileForm
      title={t("profile.title")}
      subtitle={t("profile.subtitle")}
      hasBack={false}
      headerAction={signOutButton}
      user={user}
      submitLabel={t("common:actions.continue")}
    >
      <ErrorBanner error={error} />
    </ProfileForm>
  );
}
