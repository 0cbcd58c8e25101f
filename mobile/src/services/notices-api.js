import { apiClient } from "@/services/api-client";

export async function fetchNotices() {
  const { data } = await apiClient.get("/notices");
  return data.notices;
}

export async function dismissNotice(noticeId) {
  await apiClient.delete(`/notices/${noticeId}`);
}

export async function registerPushToken(pushToken) {
  await apiClient.post("/devices", { pushToken });
}
