import type { ReactNode } from "react";

import type { ItineraryStep } from "@/features/content/lib/itinerary";

import { CheckList } from "./CheckList";
import { PaymentBlock } from "./PaymentBlock";
import { SignPanel } from "./SignPanel";
import { StopList } from "./StopList";

interface StepDetailsProps {
  step: ItineraryStep;
}

/** A step's sign, stops, checks and payment. The parent supplies the gaps. */
export function StepDetails({ step }: StepDetailsProps): ReactNode {
  return (
    <>
      <SignPanel step={step} />
      <StopList step={step} />
      <CheckList checks={step.checks} />
      <PaymentBlock step={step} />
    </>
  );
}
