const {DEMO_PORT = '4181', WEB_PORT = '4180'} = process.env;

/** The app with the practice booth, which is every test's `baseURL`. */
export const DEMO_URL = `http://127.0.0.1:${DEMO_PORT}/`;

/** The release, served from a sub-path to prove that its URLs are relative. */
export const WEB_URL = `http://127.0.0.1:${WEB_PORT}/cardstill/`;
