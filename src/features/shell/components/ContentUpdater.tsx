import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";

import { useContentRefresh } from "@/features/content/queries";

interface ContentUpdaterProps {
  url: string;
}

/** Keeps the bundle up to date in the background. It renders nothing, also after a failure. */
export function ContentUpdater({ url }: ContentUpdaterProps): ReactNode {
  const [queryClient] = useState(() => new QueryClient());

  return (
    <QueryClientProvider client={queryClient}>
      <RefreshQuery url={url} />
    </QueryClientProvider>
  );
}

function RefreshQuery({ url }: ContentUpdaterProps): ReactNode {
  useContentRefresh(url);
  return null;
}
