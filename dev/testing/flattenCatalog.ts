/** Maps each dotted key of a translation catalog, such as `today.card.rest`, to its string. */
export function flattenCatalog(catalog: object, prefix = ''): Record<string, string> {
  return Object.fromEntries(
    Object.entries(catalog).flatMap(([key, value]: [string, string | object]) =>
      typeof value === 'string'
        ? [[prefix + key, value]]
        : Object.entries(flattenCatalog(value, `${prefix}${key}.`)),
    ),
  );
}
