export type FieldPath = (string | number)[];

export interface ContentProblem {
  /** Relative to the content directory. */
  filePath: string;
  line: number;
  entryId?: string;
  message: string;
}

/** A defect that only appears when the entries of a route are combined. */
export class RouteError extends Error {
  override name = "RouteError";
}

export function formatProblem({ filePath, line, entryId, message }: ContentProblem): string {
  const subject = entryId === undefined ? "" : `"${entryId}": `;
  return `content/${filePath}:${line}: ${subject}${message}`;
}

export function formatProblems(problems: ContentProblem[]): string {
  const lines = [...problems]
    .sort(
      (first, second) => first.filePath.localeCompare(second.filePath) || first.line - second.line,
    )
    .map(formatProblem);
  return [...lines, `Problems: ${problems.length}`].join("\n");
}
