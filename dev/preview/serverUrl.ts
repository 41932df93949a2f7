/** Defined by `vite.config.mts` from `PORT`. */
export const SERVER_URL = process.env.SERVER_URL as string;
