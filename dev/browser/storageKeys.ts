export const TOKENS_KEY = 'brackish.tokens';

/** Tokens stored here sign the next page load in. End-to-end tests use it to skip the form. */
export const INITIAL_TOKENS_KEY = 'brackish.initialTokens';
