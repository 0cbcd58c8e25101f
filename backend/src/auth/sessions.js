import { findUserByPhone, insertUser, serializeUser } from "../account/user-store.js";
import { deleteDevicePushToken } from "../notices/push-token-store.js";
import { createDevice, revokeDeviceToken } from "./device-store.js";
import { clearSignInState, verifySignInCode } from "./sign-in-codes.js";

/** Exchanges a code for a session. A rider counts as new until they have saved a profile. */
export function signIn(context, { phone, code, language }) {
  verifySignInCode(context, { phone, code });
  return context.database.transaction(() => {
    clearSignInState(context, phone);
    const user = findUserByPhone(context, phone) ?? insertUser(context, { phone, language });
    const { token, device } = createDevice(context, user.id);
    return { token, isNewUser: user.firstName === null, device, user: serializeUser(user) };
  });
}

export function signOut(context, deviceId) {
  context.database.transaction(() => {
    revokeDeviceToken(context, deviceId);
    deleteDevicePushToken(context, deviceId);
  });
}
