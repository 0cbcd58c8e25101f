import { useQuery, useQueryClient } from "@tanstack/react-query";
import { router } from "expo-router";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useDevice } from "@/device/device-context";
import { usePushPermission } from "@/hooks/use-push-permission";
import { useRideEngine } from "@/rides/ride-hooks";
import { registerPushToken } from "@/services/notices-api";
import { useSessionStore } from "@/state/session-store";

// The router would hand a URL with a scheme or a host to the browser.
const APP_ROUTE = /^\/(?!\/)/;

const isPersistedQuery = (query) => query.meta?.isPersisted !== false;

/** Registers once a session. As a query, a failure is retried on foreground and on reconnect. */
function useTokenRegistration() {
  const { t } = useTranslation("account");
  const { push } = useDevice();
  const deviceId = useSessionStore((session) => session.device?.id);
  const { data: permission, refetch: refetchPermission } = usePushPermission();

  async function registerDevice() {
    const shouldPrompt = permission === "undetermined";
    const token = await push.getToken({ channelName: t("notifications.channel"), shouldPrompt });
    // The answer to the prompt changes the query key, and so starts the next registration.
    if (shouldPrompt) await refetchPermission();
    else if (token) await registerPushToken(token);
    else throw new Error("Push is permitted, but no push token was issued");
    return token;
  }

  useQuery({
    queryKey: ["push-registration", deviceId, permission],
    queryFn: registerDevice,
    enabled: permission === "granted" || permission === "undetermined",
    staleTime: Infinity,
    meta: { isPersisted: false }
  });
}

/** Registers this phone for push, reloads data when one arrives, and opens a tapped one's link. */
export function usePushRegistration() {
  const { push } = useDevice();
  const queryClient = useQueryClient();
  const rideEngine = useRideEngine();
  useTokenRegistration();

  useEffect(() => {
    function refreshRiderData() {
      queryClient.invalidateQueries({ predicate: isPersistedQuery });
      rideEngine.synchronize();
    }

    function openLink({ link }) {
      refreshRiderData();
      if (typeof link === "string" && APP_ROUTE.test(link)) router.navigate(link);
    }

    return push.subscribe({ onReceive: refreshRiderData, onOpen: openLink });
  }, [push, queryClient, rideEngine]);
}
