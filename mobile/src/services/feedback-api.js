import { apiClient } from "@/services/api-client";

export async function fetchFeedback() {
  const { data } = await apiClient.get("/feedback");
  return data.feedback;
}

export async function sendFeedback(submission) {
  const { data } = await apiClient.post("/feedback", submission);
  return data.feedback;
}
