import {
  codeRequestSchema,
  codeVerificationSchema,
  SIGN_IN_FIELD_MESSAGES
} from "@kavli/rules/phone";
import { ipKeyGenerator } from "express-rate-limit";

import { getRequestLanguage, parseRequest } from "../core/request.js";
import { signIn, signOut } from "./sessions.js";
import { sendSignInCode } from "./sign-in-codes.js";

export function registerAuthRoutes({ app, context, requireRider }) {
  app.post("/auth/otp", async (request, response) => {
    const { phone } = parseRequest(codeRequestSchema, request.body, SIGN_IN_FIELD_MESSAGES);
    // ipKeyGenerator maps an IPv6 address to its subnet. request.ip is unset after a disconnect.
    const address = ipKeyGenerator(request.ip ?? "");
    await sendSignInCode(context, { phone, address, language: getRequestLanguage(request) });
    response.json({ phone });
  });

  app.post("/auth/verify", (request, response) => {
    const credentials = parseRequest(codeVerificationSchema, request.body, SIGN_IN_FIELD_MESSAGES);
    response.json(signIn(context, { ...credentials, language: getRequestLanguage(request) }));
  });

  app.post("/auth/sign-out", requireRider, (request, response) => {
    signOut(context, request.rider.deviceId);
    response.status(204).end();
  });
}
