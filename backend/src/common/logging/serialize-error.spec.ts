import { LoggableError } from "./loggable-error";
import { serializeError } from "./serialize-error";

test("only a LoggableError keeps its message", () => {
  const error = new LoggableError("The reply is empty.", { cause: new TypeError("2x + 3 = 7") });
  expect(serializeError(error)).toMatchObject({
    message: "The reply is empty.",
    cause: { type: "TypeError", message: undefined },
  });
});

test("a thrown string is reduced to its type", () => {
  expect(serializeError("+8613912345678")).toEqual({ type: "string" });
});
