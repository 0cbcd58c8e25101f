import { DAY_MS } from "@kavli/rules/time";

import { ERASURE_JOB } from "../account/erasure-job.js";
import { deleteExpiredSignInCodes, getEarliestCodeExpiry } from "./code-store.js";

// As long as the longest send limit, whose code requests are deleted with the code.
const RETENTION_MS = DAY_MS;
const BATCH_SIZE = 500;

export const AUTH_JOBS = [
  ERASURE_JOB,
  {
    name: "purge-sign-in-codes",
    getNextDueAt(context) {
      const expiresAt = getEarliestCodeExpiry(context);
      return expiresAt === null ? null : expiresAt + RETENTION_MS;
    },
    run(context) {
      const expiredBy = context.clock.now() - RETENTION_MS;
      deleteExpiredSignInCodes(context, { expiredBy, limit: BATCH_SIZE });
    }
  }
];
