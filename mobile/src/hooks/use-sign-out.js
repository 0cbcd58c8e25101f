import { useMutation } from "@tanstack/react-query";

import { signOut } from "@/state/sign-out";

export function useSignOut() {
  return useMutation({ mutationFn: signOut });
}
