/** The API sits under a prefix on the app's origin, since both have a /records and a /documents. */
export const API_PREFIX = '/api';
export const PANEL_PATH = '/dev';
