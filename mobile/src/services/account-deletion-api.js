import { apiClient } from "@/services/api-client";

/** Resolves to the { code, message } that the server would refuse a deletion with, or null. */
export async function fetchDeletionRefusal() {
  const { data } = await apiClient.get("/me/deletion");
  return data.refusal;
}

export async function deleteAccount() {
  await apiClient.delete("/me");
}
