import type { lodging as english } from "../en/lodging";

export const lodging: typeof english = {};
