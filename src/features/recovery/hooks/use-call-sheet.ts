import { useState } from "react";

import { useServices } from "@/services/services-context";

type CallSheet = { kind: "hotlineOptions" } | { kind: "cannotCall"; phoneNumber: string };

interface CallSheetControls {
  callSheet: CallSheet | null;
  /** Opens the dialer, or the `cannotCall` sheet if the device has none. */
  callNumber: (phoneNumber: string) => Promise<void>;
  openHotlineOptions: () => void;
  closeCallSheet: () => void;
}

export function useCallSheet(): CallSheetControls {
  const { dialer } = useServices();
  const [callSheet, setCallSheet] = useState<CallSheet | null>(null);

  return {
    callSheet,
    async callNumber(phoneNumber) {
      const hasDialerOpened = await dialer.dialNumber(phoneNumber);
      if (!hasDialerOpened) setCallSheet({ kind: "cannotCall", phoneNumber });
    },
    openHotlineOptions: () => setCallSheet({ kind: "hotlineOptions" }),
    closeCallSheet: () => setCallSheet(null),
  };
}
