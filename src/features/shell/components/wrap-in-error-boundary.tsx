import type { ReactElement } from "react";
import { ErrorBoundary } from "react-error-boundary";

import { RenderErrorScreen } from "./RenderErrorScreen";

/** A navigator's `screenLayout`: it confines a render error to the screen that threw it. */
export function wrapInErrorBoundary({ children }: { children: ReactElement }): ReactElement {
  return <ErrorBoundary FallbackComponent={RenderErrorScreen}>{children}</ErrorBoundary>;
}
