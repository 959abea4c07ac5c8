import type { phrases as english } from "../en/phrases";

export const phrases: typeof english = {};
