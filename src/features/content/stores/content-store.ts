import { createContext } from "react";
import { useStore, type StoreApi } from "zustand";

import type { ContentIndex } from "@/features/content/lib/content-index";
import { useRequiredContext } from "@/lib/use-required-context";

/** Holds the bundle in use. A content update replaces the whole state. */
export type ContentStore = StoreApi<ContentIndex>;

export const ContentStoreContext = createContext<ContentStore | null>(null);

export function useContentStore(): ContentStore {
  return useRequiredContext(ContentStoreContext, "ContentStoreContext");
}

export function useContent(): ContentIndex {
  return useStore(useContentStore());
}
