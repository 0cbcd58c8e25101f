import { apiClient } from "@/services/api-client";

export async function fetchCards() {
  const { data } = await apiClient.get("/cards");
  return data.cards;
}

/** Resolves to { id, url } of a hosted card page that ends by opening `returnUrl`. */
export async function createCardSession(returnUrl) {
  const { data } = await apiClient.post("/cards/session", { returnUrl });
  return data;
}

/** Resolves to "pending", "succeeded" or "failed". */
export async function fetchCardSessionState(sessionId) {
  const { data } = await apiClient.get(`/cards/session/${sessionId}`);
  return data.state;
}

export async function setDefaultCard(cardId) {
  await apiClient.put(`/cards/${cardId}/default`);
}

export async function removeCard(cardId) {
  await apiClient.delete(`/cards/${cardId}`);
}
