import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from "expo-haptics";

import type { Haptics } from "@/services/services";

import { ignoreRejection } from "./ignore-rejection";

export const haptics: Haptics = {
  playImpact: () => ignoreRejection(impactAsync(ImpactFeedbackStyle.Light)),
  playSuccess: () => ignoreRejection(notificationAsync(NotificationFeedbackType.Success)),
};
