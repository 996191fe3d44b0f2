/** Text that is on its way to being valid. The hint says what is still missing. */
export interface Incomplete {
  status: "incomplete";
  hint: string;
}

export interface Refusal<Cause extends string = string> {
  status: "error";
  cause: Cause;
  message: string;
}

/** What a parser made of typed text. */
export type Reading<Fields, Cause extends string = string> =
  ({ status: "ok" } & Fields) | Incomplete | Refusal<Cause>;

export const incomplete = (hint: string): Incomplete => ({ status: "incomplete", hint });

export const refusal = <Cause extends string>(cause: Cause, message: string): Refusal<Cause> => ({
  status: "error",
  cause,
  message,
});
