import { createHmac, randomInt, timingSafeEqual } from "node:crypto";

import { SIGN_IN_CODE_LENGTH } from "@kavli/rules/phone";
import { MINUTE_MS } from "@kavli/rules/time";

import { ApiError } from "../core/errors.js";
import {
  deleteCodeRequest,
  deleteSignInCode,
  findSignInCode,
  insertCodeRequest,
  saveSignInCode,
  saveSignInFailures
} from "./code-store.js";
import { CODE_EXPIRED, SIGN_IN_LOCKED, SMS_UNAVAILABLE, WRONG_CODE } from "./errors.js";
import { assertWithinSendLimits, createRetryError } from "./rate-limits.js";

const CODE_LIFETIME_MS = 5 * MINUTE_MS;
const MAX_TRIES = 5;
// Longer than CODE_LIFETIME_MS, so that no code outlives a lockout.
const LOCKOUT_MS = 10 * MINUTE_MS;

// Each text fits in one UCS-2 message of 70 characters.
const SMS_TEMPLATES = {
  en: (code) => `Your Kavli code is ${code}. Valid for 5 minutes. Do not share it.`,
  he: (code) => `קוד הכניסה שלך לקוולי: ${code}. תקף ל-5 דקות. אין למסור אותו לאיש.`,
  ar: (code) => `رمز دخول كافلي: ${code}. صالح لمدة 5 دقائق. يُرجى عدم مشاركته.`,
  ru: (code) => `Код Кавли: ${code}. Действует 5 минут. Никому его не сообщайте.`
};

// Codes and phone numbers are few enough to enumerate, so an unkeyed hash would not hide them.
function hashWithSecret({ config }, ...values) {
  return createHmac("sha256", config.secretKey).update(JSON.stringify(values)).digest("hex");
}

const hashPhone = (context, phone) => hashWithSecret(context, "phone", phone);
const hashCode = (context, phone, code) => hashWithSecret(context, "code", phone, code);

function generateCode() {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, "0");
}

function assertNotLocked({ clock }, storedCode) {
  const remainingMs = (storedCode?.lockedUntil ?? 0) - clock.now();
  if (remainingMs > 0) throw createRetryError(SIGN_IN_LOCKED, remainingMs);
}

/** Sends a new code to `phone`, replacing any earlier one. `address` is the client's IP address. */
export async function sendSignInCode(context, { phone, address, language }) {
  const code = generateCode();
  const phoneHash = hashPhone(context, phone);
  const hashes = { phoneHash, addressHash: hashWithSecret(context, "address", address) };
  const requestId = await context.database.enqueueTransaction(() => {
    assertNotLocked(context, findSignInCode(context, phoneHash));
    assertWithinSendLimits(context, hashes);
    const expiresAt = context.clock.now() + CODE_LIFETIME_MS;
    saveSignInCode(context, { phoneHash, codeHash: hashCode(context, phone, code), expiresAt });
    return insertCodeRequest(context, hashes);
  });

  try {
    await context.adapters.sms.sendMessage({ to: phone, text: SMS_TEMPLATES[language](code) });
  } catch (error) {
    context.logger.error({ error }, "SMS delivery failed");
    // An outage must not use up the rider's send limit.
    deleteCodeRequest(context, requestId);
    throw new ApiError(SMS_UNAVAILABLE);
  }
}

/** Counts a wrong try against `storedCode`, and returns the ApiError that reports it. */
function recordWrongTry(context, { phoneHash, failureCount }) {
  const triesLeft = MAX_TRIES - failureCount - 1;
  if (triesLeft > 0) {
    saveSignInFailures(context, { phoneHash, failureCount: failureCount + 1, lockedUntil: 0 });
    return new ApiError(WRONG_CODE, { triesLeft });
  }
  const lockedUntil = context.clock.now() + LOCKOUT_MS;
  saveSignInFailures(context, { phoneHash, failureCount: 0, lockedUntil });
  return createRetryError(WRONG_CODE, LOCKOUT_MS, { triesLeft });
}

/**
 * Throws unless `code` is the current code of `phone`. Call it outside a transaction, because a
 * rollback would undo the count of wrong tries.
 */
export function verifySignInCode(context, { phone, code }) {
  const storedCode = findSignInCode(context, hashPhone(context, phone));
  assertNotLocked(context, storedCode);
  if (!storedCode || storedCode.expiresAt <= context.clock.now()) throw new ApiError(CODE_EXPIRED);
  const codeHash = hashCode(context, phone, code);
  if (!timingSafeEqual(Buffer.from(codeHash), Buffer.from(storedCode.codeHash))) {
    throw recordWrongTry(context, storedCode);
  }
}

/** Deletes the code, the wrong tries and the code requests of `phone`. */
export function clearSignInState(context, phone) {
  deleteSignInCode(context, hashPhone(context, phone));
}
