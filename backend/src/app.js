import express from "express";
import helmet from "helmet";

import { registerAccountRoutes } from "./account/routes.js";
import { createRiderGuard } from "./auth/rider-guard.js";
import { registerAuthRoutes } from "./auth/routes.js";
import { registerCardRoutes } from "./cards/routes.js";
import { createErrorHandler } from "./core/error-handler.js";
import { ApiError, NOT_FOUND } from "./core/errors.js";
import { createRequestLogger } from "./core/logger.js";
import { registerFeedbackRoutes } from "./feedback/routes.js";
import { registerInspectionRoutes } from "./inspections/routes.js";
import { registerNetworkRoutes } from "./network/routes.js";
import { registerNoticeRoutes } from "./notices/routes.js";
import { registerPlannerRoutes } from "./planner/routes.js";
import { registerRideRoutes } from "./rides/routes.js";
import { registerSurveyRoutes } from "./surveys/routes.js";
import { registerTripRoutes } from "./trips/routes.js";

const MAX_BODY_SIZE = "64kb";

// Express tries routes in order, so the busiest feature is first.
const ROUTE_REGISTRARS = [
  registerRideRoutes,
  registerNetworkRoutes,
  registerTripRoutes,
  registerInspectionRoutes,
  registerPlannerRoutes,
  registerNoticeRoutes,
  registerAuthRoutes,
  registerAccountRoutes,
  registerCardRoutes,
  registerSurveyRoutes,
  registerFeedbackRoutes
];

function disableCaching(request, response, next) {
  response.setHeader("Cache-Control", "no-store");
  next();
}

export function createApp(context) {
  const app = express();
  app.set("trust proxy", context.config.trustedProxies);
  app.set("etag", false);
  app.use(createRequestLogger(context.logger), helmet(), disableCaching);
  app.use(express.json({ limit: MAX_BODY_SIZE }));

  const requireRider = createRiderGuard(context);
  for (const registerRoutes of ROUTE_REGISTRARS) registerRoutes({ app, context, requireRider });
  app.get("/health", (request, response) => {
    context.database.get("SELECT count(*) FROM migrations");
    response.json({ status: "ok" });
  });

  app.use((request, response, next) => next(new ApiError(NOT_FOUND)));
  app.use(createErrorHandler(context.logger));
  return app;
}
