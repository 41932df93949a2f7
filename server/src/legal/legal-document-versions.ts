/** Effective dates, stored with each consent. Change a version whenever its document changes. */
export const LEGAL_DOCUMENT_VERSIONS = {
  terms: '2027-01-10',
  privacy: '2027-01-10',
} as const;
