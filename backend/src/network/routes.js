import { promisify } from "node:util";
import zlib from "node:zlib";

import { listDestinationStops } from "@kavli/rules/destinations";
import { getDistanceKm } from "@kavli/rules/distance";
import { parseValidatorCode } from "@kavli/rules/sticker";
import * as z from "zod";

import { ApiError, NOT_FOUND } from "../core/errors.js";
import { parseRequest } from "../core/request.js";
import { createRideError } from "../rides/errors.js";
import { findCompressedPart } from "./network-store.js";

const MAX_QUERY_LENGTH = 100;

const gunzip = promisify(zlib.gunzip);
const stopQuerySchema = z.object({ q: z.string().max(MAX_QUERY_LENGTH).default("") });

function listDestinations(boarding) {
  const boardingStop = boarding.line.stops[boarding.stopIndex];
  return listDestinationStops(boarding).map((stop) => ({
    stopId: stop.stopId,
    visit: stop.visit,
    name: stop.name,
    distanceKm: getDistanceKm(boardingStop, stop)
  }));
}

export function registerNetworkRoutes({ app, context: { network }, requireRider }) {
  app.get("/validators/:code", requireRider, (request, response) => {
    const code = parseValidatorCode(request.params.code);
    const boarding = code && network.resolveValidator(code);
    if (!boarding) throw createRideError("unknown_validator");
    response.json({ ...boarding, destinations: listDestinations(boarding) });
  });

  app.get("/stops", requireRider, (request, response) => {
    const { q: query } = parseRequest(stopQuerySchema, request.query);
    response.json({ stops: network.searchStops(query) });
  });

  app.get("/catalogue", requireRider, (request, response) => {
    response.json(network.getManifest());
  });

  app.get("/catalogue/:name/:checksum", requireRider, async (request, response) => {
    const gzipBody = findCompressedPart(network.getFile(), request.params);
    if (!gzipBody) throw new ApiError(NOT_FOUND);
    response.type("json").vary("Accept-Encoding");
    response.set("Cache-Control", "private, max-age=31536000, immutable");
    if (request.acceptsEncodings("gzip")) response.set("Content-Encoding", "gzip").send(gzipBody);
    else response.send(await gunzip(gzipBody));
  });
}
