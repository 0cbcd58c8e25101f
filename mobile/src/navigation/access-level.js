/** The first screen of each access level. */
export const START_ROUTES = {
  signedOut: "/welcome",
  expired: "/welcome",
  needsProfile: "/profile-setup",
  signedIn: "/"
};

/** Returns the key of START_ROUTES that applies to a loaded session. */
export function selectAccessLevel({ status, user }) {
  return status === "signedIn" && !user.firstName ? "needsProfile" : status;
}
