import { PROFILE_FIELD_MESSAGES, profileSchema, settingsSchema } from "@kavli/rules/profile";

import { serializeApiError } from "../core/error-handler.js";
import { parseRequest } from "../core/request.js";
import { deleteAccount, findDeletionRefusal } from "./deletion.js";
import { saveProfile } from "./profile.js";
import { findUser, serializeUser, updateUserSettings } from "./user-store.js";

export function registerAccountRoutes({ app, context, requireRider }) {
  function sendUser(request, response) {
    response.json({ user: serializeUser(findUser(context, request.rider.userId)) });
  }

  app.get("/me", requireRider, sendUser);

  app.put("/me", requireRider, (request, response) => {
    const details = parseRequest(profileSchema, request.body, PROFILE_FIELD_MESSAGES);
    saveProfile(context, request.rider.userId, details);
    sendUser(request, response);
  });

  app.patch("/me/settings", requireRider, (request, response) => {
    updateUserSettings(context, request.rider.userId, parseRequest(settingsSchema, request.body));
    sendUser(request, response);
  });

  app.get("/me/deletion", requireRider, (request, response) => {
    const refusal = findDeletionRefusal(context, request.rider.userId);
    response.json({ refusal: refusal && serializeApiError(refusal, request) });
  });

  app.delete("/me", requireRider, (request, response) => {
    deleteAccount(context, request.rider.userId);
    response.status(204).end();
  });
}
