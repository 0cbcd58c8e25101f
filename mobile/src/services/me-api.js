import { apiClient } from "@/services/api-client";

export async function fetchUser() {
  const { data } = await apiClient.get("/me");
  return data.user;
}

export async function saveProfile(profile) {
  const { data } = await apiClient.put("/me", profile);
  return data.user;
}

export async function saveSettings(settings) {
  const { data } = await apiClient.patch("/me/settings", settings);
  return data.user;
}
