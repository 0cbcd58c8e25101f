import { isolateText } from "@kavli/rules/languages";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/banner";
import { StatusPill } from "@/components/status-pill";

const STATUS_TONES = {
  none: "neutral",
  pending: "warning",
  approved: "success",
  rejected: "danger"
};

function useStatusLabel({ profile, profileStatus }) {
  const { t } = useTranslation();
  const profileName = t(`profiles.${profile}`);
  if (profileStatus === "none") return profileName;
  return `${profileName} · ${t(`profileStatuses.${profileStatus}`)}`;
}

export function ProfileStatusPill({ user }) {
  return <StatusPill label={useStatusLabel(user)} tone={STATUS_TONES[user.profileStatus]} />;
}

/** Says where the verification of a discount stands, and what happens next. */
export function ProfileStatusBanner({ user }) {
  const { t } = useTranslation("account");
  const reason = isolateText(user.profileReason ?? "");
  return (
    <Banner
      tone={STATUS_TONES[user.profileStatus]}
      title={useStatusLabel(user)}
      message={t(`profile.nextStep.${user.profileStatus}`, { reason })}
    />
  );
}
