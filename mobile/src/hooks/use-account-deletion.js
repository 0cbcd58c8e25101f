import { useMutation, useQuery } from "@tanstack/react-query";

import { usePendingEventCount, useRideEngine } from "@/rides/ride-hooks";
import { deleteAccount, fetchDeletionRefusal } from "@/services/account-deletion-api";
import { clearSession } from "@/state/session-store";

/** The server's reason to refuse a deletion. It is asked again as the outbox drains. */
export function useDeletionRefusal() {
  return useQuery({
    queryKey: ["deletion-refusal", usePendingEventCount()],
    queryFn: fetchDeletionRefusal,
    gcTime: 0,
    meta: { isPersisted: false }
  });
}

export function useDeleteAccount() {
  const rideEngine = useRideEngine();
  return useMutation({
    async mutationFn() {
      // This also sends events that were unreadable at launch, and the server then refuses.
      await rideEngine.synchronize();
      await deleteAccount();
    },
    onSuccess: () => rideEngine.eraseStoredState().finally(clearSession)
  });
}
