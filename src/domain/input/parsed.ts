/** The value of one typed field, or the code of the reason that it was rejected. */
export type Parsed<Value, ErrorCode extends string> =
  { value: Value; error?: undefined } | { value?: undefined; error: ErrorCode };
