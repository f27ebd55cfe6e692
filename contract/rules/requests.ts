export interface RequestParts {
  params?: Record<string, string>;
  query?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
}

/** Turns a call's name, such as "GET /asks/:id", and its parts into a method and a path with its query. */
export function requestLineOf(
  name: string,
  { params = {}, query = {} }: RequestParts,
): { method: string; path: string } {
  const [method = '', template = ''] = name.split(' ');
  const path = template.replace(/:(\w+)/g, (_, key: string) => encodeURIComponent(params[key] ?? ''));
  const pairs = Object.entries(query).flatMap(([key, value]) =>
    value === undefined ? [] : `${key}=${encodeURIComponent(value)}`,
  );
  return { method, path: pairs.length > 0 ? `${path}?${pairs.join('&')}` : path };
}
