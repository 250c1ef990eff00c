import { getLinkingURL, parse } from 'expo-linking';

/** Tells whether the URL that opened the app has the query parameter `name`. */
export function hasUrlParameter(name: string): boolean {
  const url = getLinkingURL();
  return url !== null && parse(url).queryParams?.[name] !== undefined;
}
