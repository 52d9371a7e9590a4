/** Base64 DER country signing (CSCA) certificates, by upper-case country code of the subject. */
export type CscaSet = Record<string, string[]>;
