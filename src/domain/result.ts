/** The outcome of parsing user input. `error` is a user-facing message. */
export type ParseResult<Value> = { value: Value; error?: undefined } | { value?: undefined; error: string };
