import { isolateText, LANGUAGES } from "@kavli/rules/languages";

import { OfficeError } from "../core/errors.js";
import { queueMail } from "../notices/mail-queue.js";
import { withdrawNotices } from "../notices/notice-store.js";
import { createNotice } from "../notices/notices.js";
import { recordAuditEntry } from "../office/audit-log.js";
import {
  findUserByProfileRequest,
  insertProfileRejection,
  openDiscountGrant
} from "./discount-store.js";
import { updateUserProfile } from "./user-store.js";

const DECISION_TEXTS = {
  approved: {
    title: {
      en: "Your discount was approved",
      he: "ההנחה שלך אושרה",
      ar: "تمت الموافقة على خصمك",
      ru: "Ваша скидка подтверждена"
    },
    body: {
      en: "It applies from your next ride.",
      he: "היא בתוקף מהנסיעה הבאה.",
      ar: "يسري الخصم ابتداءً من رحلتك القادمة.",
      ru: "Она действует со следующей поездки."
    }
  },
  rejected: {
    title: {
      en: "Your discount was not approved",
      he: "ההנחה שלך לא אושרה",
      ar: "لم تتم الموافقة على خصمك",
      ru: "Ваша скидка не подтверждена"
    },
    body: {
      en: "You pay the full fare. You can correct your profile and apply again.",
      he: "הנסיעות יחויבו במחיר מלא. אפשר לתקן את הפרטים ולהגיש בקשה חדשה.",
      ar: "تسري الأجرة الكاملة. يمكنك تصحيح بياناتك وتقديم الطلب مجددًا.",
      ru: "Действует полный тариф. Можно исправить данные и подать заявку снова."
    }
  }
};

const REASON_LABELS = { en: "Reason", he: "הסיבה", ar: "السبب", ru: "Причина" };

function formatReasonLine(reason, language) {
  return reason ? `\n${REASON_LABELS[language]}: ${isolateText(reason)}` : "";
}

function notifyDecision(context, userId, { status, reason }) {
  const { title, body: explanation } = DECISION_TEXTS[status];
  const body = Object.fromEntries(
    LANGUAGES.map((language) => [
      language,
      explanation[language] + formatReasonLine(reason, language)
    ])
  );
  withdrawNotices(context, { userId, kind: "profile" });
  createNotice(context, { userId, kind: "profile", title, body, link: "/settings/profile" });
  queueMail(context, { userId, kind: "profile", subject: title, text: body });
}

/** Sets the pending request `requestId` to `status`, tells the rider, and returns their row. */
export function decideProfileRequest(context, { requestId, status, reason }) {
  return context.database.transaction(() => {
    const user = findUserByProfileRequest(context, requestId);
    if (!user) {
      throw new OfficeError(
        `No pending request has the id "${requestId}". It was already decided, or the rider has ` +
          `changed their details. Run "profiles list" again.`
      );
    }
    const closedRequest = { profileRequestId: null, profileRequestedAt: null };
    updateUserProfile(context, { ...user, ...closedRequest, profileStatus: status });
    if (status === "approved") openDiscountGrant(context, user.id, user.profile);
    else insertProfileRejection(context, user.id, reason);
    notifyDecision(context, user.id, { status, reason });
    const action = status === "approved" ? "profiles approve" : "profiles reject";
    recordAuditEntry(context, action, { requestId, userId: user.id });
    return user;
  });
}
