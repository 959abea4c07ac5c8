type ContentErrorCode =
  | "oversized"
  | "invalid_json"
  | "invalid_schema"
  | "checksum_mismatch"
  | "invalid_range"
  | "duplicate_id"
  | "dangling_reference"
  | "empty_route";

export class ContentError extends Error {
  readonly code: ContentErrorCode;

  constructor(code: ContentErrorCode, message: string) {
    super(message);
    this.name = "ContentError";
    this.code = code;
  }
}
