export const DEFAULT_SERVER_URL = process.env.EXPO_PUBLIC_API_URL ?? '';
export const SERVER_IS_FIXED = false;
