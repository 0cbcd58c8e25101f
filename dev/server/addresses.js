import os from "node:os";

import QRCode from "qrcode";

import { StartupError } from "./errors.js";
import { startHttpServer } from "./http-server.js";

const VIRTUAL_INTERFACE_PATTERN = /^(docker|br-|bridge|veth|virbr|vmnet|vboxnet|utun|tun)/i;

/** Returns this computer's IPv4 address on its local network. */
export function findLanHost(interfacesByName = os.networkInterfaces()) {
  const lanInterface = Object.entries(interfacesByName)
    .filter(([name]) => !VIRTUAL_INTERFACE_PATTERN.test(name))
    .flatMap(([, addresses]) => addresses)
    .find(({ family, internal }) => family === "IPv4" && !internal);
  if (!lanInterface) throw new StartupError("--lan found no network address. Connect to Wi-Fi.");
  return lanInterface.address;
}

export async function assertPortsAreFree(ports) {
  for (const port of ports) {
    try {
      const server = await startHttpServer(undefined, { port });
      await server.close();
    } catch (error) {
      if (error.code !== "EADDRINUSE") throw error;
      throw new StartupError(
        `Port ${port} is in use, and Kavli needs ${ports.join(", ")}. Free it, or choose another --port.`
      );
    }
  }
}

/** Returns the text that tells the developer where to open things. */
export async function formatAddresses({ apiPort, deskPort, appPort, lanHost }) {
  const lines = [`  Desk     http://localhost:${deskPort}  <- open this`];
  if (appPort) lines.push(`  App      http://localhost:${appPort}`);
  lines.push(`  API      http://localhost:${apiPort}`);
  if (lanHost) lines.push(`  LAN API  http://${lanHost}:${apiPort}`);
  if (lanHost && appPort) {
    const expoUrl = `exp://${lanHost}:${appPort}`;
    const qrCode = await QRCode.toString(expoUrl, { type: "terminal", small: true });
    lines.push(`  Phone    ${expoUrl}, in Expo Go:`, "", qrCode);
  }
  return lines.join("\n");
}
