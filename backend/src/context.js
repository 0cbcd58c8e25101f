import { openDatabase } from "./core/database.js";
import { openNetwork } from "./network/network.js";
import { createPricingReader } from "./tariffs/pricing.js";

/**
 * Opens the stores and returns the context that feature functions take as their first argument.
 * `clock` is { now() }. The office CLI passes no `adapters`: it only queues outgoing work.
 */
export function openContext({ config, clock, logger, adapters }) {
  const database = openDatabase(config.dataDirectory);
  const shutdownController = new AbortController();
  const context = {
    config,
    clock,
    logger,
    adapters,
    database,
    getPricing: createPricingReader(database),
    /** Aborted at shutdown. Long jobs check it between batches, and workers terminate on it. */
    shutdownSignal: shutdownController.signal,
    beginShutdown: () => shutdownController.abort(),
    close() {
      context.network.close();
      database.close();
    }
  };
  context.network = openNetwork(context);
  return context;
}
