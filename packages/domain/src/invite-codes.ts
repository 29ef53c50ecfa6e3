export const INVITE_CODE_LENGTH = 6;

/** Omits 0, O, 1, I and L, which are easily misread. */
export const INVITE_CODE_ALPHABET = "ABCDEFGHJKMNPQRSTUVWXYZ23456789";
