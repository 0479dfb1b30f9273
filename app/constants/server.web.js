export const DEFAULT_SERVER_URL = window.location.origin;
export const SERVER_IS_FIXED = true;
