const BUNDLE_QUERY = 'platform=web&dev=true&minify=false';

/** public/phone.html loads the same URL. */
export const MAIN_BUNDLE_URL = `/dev/main.bundle?${BUNDLE_QUERY}`;
export const ARGON2_WORKER_URL = `/dev/standIns/argon2Worker.bundle?${BUNDLE_QUERY}`;
