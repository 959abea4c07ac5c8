import type { ReactNode } from "react";
import { View } from "react-native";

import type { ItineraryStep } from "@/features/content/lib/itinerary";

import { TimelineItem } from "./TimelineItem";

interface StepTimelineProps {
  steps: ItineraryStep[];
  /** Marks the step that a journey is on. */
  currentStepIndex?: number;
}

/** The numbered steps of a route. Each expands in place, which never moves a journey. */
export function StepTimeline({ steps, currentStepIndex }: StepTimelineProps): ReactNode {
  return (
    <View>
      {steps.map((step, index) => (
        <TimelineItem
          key={step.id}
          step={step}
          stepNumber={index + 1}
          isCurrent={index === currentStepIndex}
          isLast={index === steps.length - 1}
        />
      ))}
    </View>
  );
}
