import { Expo } from "expo-server-sdk";
import * as z from "zod";

import { ApiError, NOT_FOUND } from "../core/errors.js";
import { parseRequest } from "../core/request.js";
import { dismissNotice, listNotices } from "./notice-store.js";
import { savePushToken } from "./push-token-store.js";

const pushRegistrationSchema = z.object({
  pushToken: z.string().max(200).refine(Expo.isExpoPushToken)
});

export function registerNoticeRoutes({ app, context, requireRider }) {
  app.get("/notices", requireRider, (request, response) => {
    response.json({ notices: listNotices(context, request.rider.userId) });
  });

  app.delete("/notices/:id", requireRider, ({ rider, params }, response) => {
    const wasFound = dismissNotice(context, { userId: rider.userId, noticeId: params.id });
    if (!wasFound) throw new ApiError(NOT_FOUND);
    response.status(204).end();
  });

  app.post("/devices", requireRider, (request, response) => {
    const { pushToken } = parseRequest(pushRegistrationSchema, request.body);
    savePushToken(context, { deviceId: request.rider.deviceId, token: pushToken });
    response.status(204).end();
  });
}
