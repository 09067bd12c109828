export const API_PORT = 8080;
export const METRO_PORT = 8081;

/** The dev server gives this account a sample garage. */
export const DEMO_EMAIL = 'demo@tappet.test';
