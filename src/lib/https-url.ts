export function isHttpsUrl(url: string): boolean {
  return /^https:\/\/[^\s/]\S*$/.test(url);
}
