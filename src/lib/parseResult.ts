/** The outcome of parsing a form input. `error` is text for users. */
export type ParseResult<Value> =
  { value: Value; error?: undefined } | { value?: undefined; error: string };
