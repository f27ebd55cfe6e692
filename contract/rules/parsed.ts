/** What a parser of typed input gives: the clean value, or a sentence that names the cause. */
export type Parsed<Value> = { value: Value; problem?: undefined } | { value?: undefined; problem: string };
