export { exportWebBuild as default } from "./support/web-build.js";
