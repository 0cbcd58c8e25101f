import { useQuery } from "@tanstack/react-query";

import { useDevice } from "@/device/device-context";

/** The system's notification permission, read again whenever the app returns to the foreground. */
export function usePushPermission() {
  const { push } = useDevice();
  return useQuery({
    queryKey: ["push-permission"],
    queryFn: () => push.getPermission(),
    staleTime: 0,
    meta: { isPersisted: false }
  });
}
