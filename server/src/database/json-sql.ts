/** SQL for the JSON of a value that needs no escaping, such as an id, a hash or a time. */
export const quotedSql = (value: string) => `'"' || ${value} || '"'`;

/**
 * SQL for the text of an object, from SQL for the JSON of each value. It is for the longest lists:
 * `json_build_object` looks up the type of every key and value again for each row.
 */
export function objectSql(fields: Record<string, string>) {
  const pairs = Object.entries(fields).map(
    ([key, json], index) =>
      `'${index === 0 ? '{' : ','}"${key}":', coalesce((${json})::text, 'null')`,
  );
  return `concat(${pairs.join()}, '}')`;
}
