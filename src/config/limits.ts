/** Character limits. The server enforces the same values. */
export const MAX_TITLE_LENGTH = 200;
export const MAX_COMMENT_LENGTH = 2_000;
export const MAX_DESCRIPTION_LENGTH = 10_000;
export const MIN_PASSWORD_LENGTH = 10;
