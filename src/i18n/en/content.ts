export const content = {
  stale: "May be outdated",
  verified: "Verified {{date}}",
  sources: "Sources",
  bookOn: "Book on {{site}}",
  linkFailed: "The browser did not open. The address is {{url}}",
};
