/** A tap that starts this soon after another, in the same spot, is the second half of a double tap. */
export const DOUBLE_TAP_MS = 500;
