import { parentPort, threadId } from "node:worker_threads";

parentPort.on("message", (message) => {
  if (message === "crash") throw new Error("Requested crash");
  if (message !== "hang") parentPort.postMessage({ message, threadId });
});
