/** For anything that floats above a map or a list. */
export const FLOATING_SHADOW = { boxShadow: "0 4px 16px rgba(0, 0, 0, 0.14)" };
