import { router, Stack } from "expo-router";
import { useEffect, useRef } from "react";

import { selectAccessLevel } from "@/navigation/access-level";
import { RIDER_ROUTES } from "@/navigation/route-names";
import { useStackOptions } from "@/navigation/stack-options";
import { useSessionStore } from "@/state/session-store";

/** Opens Add card over Home once a new rider has saved a profile. */
function useAddCardAfterProfileSetup(accessLevel) {
  const previousAccessLevel = useRef(accessLevel);
  useEffect(() => {
    if (previousAccessLevel.current === "needsProfile" && accessLevel === "signedIn") {
      router.push("/add-card");
    }
    previousAccessLevel.current = accessLevel;
  }, [accessLevel]);
}

/** When the open route is not allowed, the stack falls back to the first allowed screen below. */
export function RootNavigator() {
  const accessLevel = useSessionStore(selectAccessLevel);
  useAddCardAfterProfileSetup(accessLevel);
  return (
    <Stack screenOptions={useStackOptions()}>
      <Stack.Protected guard={accessLevel === "signedIn"}>
        {RIDER_ROUTES.map((name) => (
          <Stack.Screen key={name} name={name} />
        ))}
      </Stack.Protected>
      <Stack.Protected guard={accessLevel === "needsProfile"}>
        <Stack.Screen name="profile-setup" />
      </Stack.Protected>
      <Stack.Protected guard={accessLevel === "signedOut" || accessLevel === "expired"}>
        <Stack.Screen name="welcome" />
        <Stack.Screen name="verify" />
      </Stack.Protected>
      <Stack.Protected guard={accessLevel === "signedIn" || accessLevel === "expired"}>
        <Stack.Screen name="ticket/[id]" />
      </Stack.Protected>
    </Stack>
  );
}
