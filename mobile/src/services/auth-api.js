import { apiClient } from "@/services/api-client";

export async function requestSignInCode(phone) {
  await apiClient.post("/auth/otp", { phone });
}

/** Resolves to { token, device, user }. */
export async function verifySignInCode({ phone, code }) {
  const { data } = await apiClient.post("/auth/verify", { phone, code });
  return data;
}

/** Resolves once the server no longer accepts `token`. */
export async function revokeToken(token) {
  try {
    await apiClient.post("/auth/sign-out", {}, { headers: { Authorization: `Bearer ${token}` } });
  } catch (error) {
    if (error.status !== 401) throw error;
  }
}
