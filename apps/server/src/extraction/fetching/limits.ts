// A link's redirects, retries and further pages share these limits, and the contract's MAX_PAGE_BYTES.

/** Of every kind. Browsers stop at the same number. */
export const MAX_REDIRECTS = 20;
export const VISIT_DEADLINE_MS = 20_000;
export const MAX_JOINED_PAGES = 20;
