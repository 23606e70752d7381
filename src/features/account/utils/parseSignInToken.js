/** Matches `evenpace://auth/verify?token=…`, and Expo Go's `exp://host/--/auth/verify?token=…`. */
const SIGN_IN_LINK_PATTERN = /\/auth\/verify\?token=([\w-]{1,256})$/;

/** Returns null for any URL other than an emailed sign-in link. */
export function parseSignInToken(url) {
  return url.match(SIGN_IN_LINK_PATTERN)?.[1] ?? null;
}
