/** The app with the practice booth, which is every test's `baseURL`. */
export const DEMO_URL = 'http://127.0.0.1:4181/';

/** The release, served from a sub-path to prove that its URLs are relative. */
export const WEB_URL = 'http://127.0.0.1:4180/cardstill/';
