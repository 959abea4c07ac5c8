import { randomUUID } from "expo-crypto";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

import type { WakeLock } from "@/services/services";

import { ignoreRejection } from "./ignore-rejection";

export const wakeLock: WakeLock = {
  acquire() {
    // A tag per holder keeps one screen from releasing another's lock.
    const tag = randomUUID();
    ignoreRejection(activateKeepAwakeAsync(tag));
    return () => ignoreRejection(deactivateKeepAwake(tag));
  },
};
