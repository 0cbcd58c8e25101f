import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { dismissNotice, fetchNotices } from "@/services/notices-api";

const queryKey = ["notices"];

export function useNotices() {
  return useQuery({ queryKey, queryFn: fetchNotices });
}

/** Hides a notice at once. If the request fails, the notice returns with the next fetch. */
export function useDismissNotice() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: dismissNotice,
    async onMutate(noticeId) {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, (notices) => notices.filter(({ id }) => id !== noticeId));
    }
  });
}
