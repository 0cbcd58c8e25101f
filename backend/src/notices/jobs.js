// PLACEHOLDER: the owner replaces this file.
export const NOTICE_JOBS = [];
