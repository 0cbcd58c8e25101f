import { PROFILE_FIELD_MESSAGES, profileSchema, settingsSchema } from "@kavli/rules/profile";

import { parseRequest } from "../core/request.js";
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
}
