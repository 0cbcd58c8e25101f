import { DAY_MS } from "@kavli/rules/time";

import { sendMailBatch } from "./mail-delivery.js";
import { getNextMailDueAt } from "./mail-queue.js";
import { deleteOldNotices, findOldestNotice } from "./notice-store.js";
import { checkReceiptBatch, sendPushBatch } from "./push-delivery.js";
import { getNextPushDueAt, getNextReceiptDueAt } from "./push-store.js";
import { createDeliveryJob } from "./delivery-job.js";

const NOTICE_LIFETIME_MS = 30 * DAY_MS;
const PURGE_BATCH_SIZE = 200;

export const NOTICE_JOBS = [
  createDeliveryJob({ name: "push", getNextDueAt: getNextPushDueAt, processBatch: sendPushBatch }),
  createDeliveryJob({
    name: "push-receipts",
    getNextDueAt: getNextReceiptDueAt,
    processBatch: checkReceiptBatch
  }),
  createDeliveryJob({ name: "mail", getNextDueAt: getNextMailDueAt, processBatch: sendMailBatch }),
  {
    name: "purge-notices",
    getNextDueAt(context) {
      const oldestNotice = findOldestNotice(context);
      return oldestNotice ? oldestNotice.createdAt + NOTICE_LIFETIME_MS : null;
    },
    run(context) {
      const createdBy = context.clock.now() - NOTICE_LIFETIME_MS;
      deleteOldNotices(context, { createdBy, limit: PURGE_BATCH_SIZE });
    }
  }
];
