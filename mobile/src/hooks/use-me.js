import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { useRideEngine } from "@/rides/ride-hooks";
import { fetchUser, saveProfile, saveSettings } from "@/services/me-api";
import { setSessionUser, useSessionStore } from "@/state/session-store";

const ME_QUERY_KEY = ["me"];

async function refreshUser() {
  const user = await fetchUser();
  setSessionUser(user);
  return user;
}

/** Returns a function that copies a saved user into the query cache and the session. */
function useStoreUser() {
  const queryClient = useQueryClient();
  return async function storeUser(user) {
    await queryClient.cancelQueries({ queryKey: ME_QUERY_KEY });
    queryClient.setQueryData(ME_QUERY_KEY, user);
    setSessionUser(user);
  };
}

/** The signed-in user. The session's copy stands in until the first response. */
export function useMe() {
  const sessionUser = useSessionStore((session) => session.user);
  return useQuery({ queryKey: ME_QUERY_KEY, queryFn: refreshUser, placeholderData: sessionUser });
}

export function useSaveProfile() {
  const storeUser = useStoreUser();
  const rideEngine = useRideEngine();
  return useMutation({
    mutationFn: saveProfile,
    async onSuccess(user) {
      await storeUser(user);
      rideEngine.refreshStanding();
    }
  });
}

export function useSaveSettings() {
  return useMutation({ mutationFn: saveSettings, onSuccess: useStoreUser() });
}
