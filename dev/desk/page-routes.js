import { createRequire } from "node:module";
import path from "node:path";

import express from "express";

import { colors, fonts, gradients, modeColors } from "../../mobile/src/design/tokens.js";

const ICON_PATH = path.join(import.meta.dirname, "../../mobile/assets/icon.png");

const require = createRequire(import.meta.url);

// The checkout's own path may contain a directory whose name starts with a dot.
const createFileHandler = (filePath) => (request, response) =>
  response.sendFile(filePath, { dotfiles: "allow" });

function createThemeStylesheet() {
  const variables = { ...colors, ...modeColors, primaryGradient: gradients.primary.join(", ") };
  const declarations = Object.entries(variables).map(([name, value]) => `--${name}: ${value};`);
  return `:root { ${declarations.join(" ")} }`;
}

/** Serves the desk's page, with the app's colours, fonts and icon. */
export function registerPageRoutes(app) {
  app.get("/theme.css", (request, response) => response.type("css").send(createThemeStylesheet()));
  for (const [weightName, family] of Object.entries(fonts)) {
    const [, directory] = family.split("_");
    const filePath = require.resolve(`@expo-google-fonts/rubik/${directory}/${family}.ttf`);
    app.get(`/fonts/${weightName}.ttf`, createFileHandler(filePath));
  }
  app.get("/icon.png", createFileHandler(ICON_PATH));
  app.use(express.static(path.join(import.meta.dirname, "public")));
}
