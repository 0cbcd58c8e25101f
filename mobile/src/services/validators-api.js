import { apiClient } from "@/services/api-client";

/** Resolves to the server's boarding for validator `code`. */
export async function fetchBoarding(code) {
  const { data } = await apiClient.get(`/validators/${code}`);
  return { validator: data.validator, line: data.line, stopIndex: data.stopIndex };
}
