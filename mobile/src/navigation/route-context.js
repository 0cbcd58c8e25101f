/** The route modules in mobile/app. Metro expands `require.context` when it bundles. */
export const routeContext = require.context("../../app", true, /\.js$/);
