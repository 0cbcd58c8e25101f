/** A line key names a route or a station network in the validator registry. */

export const formatRouteKey = (routeId) => `route:${routeId}`;

export const formatStationNetworkKey = ({ mode, operatorId }) => `${mode}:${operatorId}`;
