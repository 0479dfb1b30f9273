/** Only a browser needs any. */
export function setUpPlatform() {}
