import { Logger } from "@nestjs/common";
import { findSolution } from "./find-solution";

/** The solver throws when it uses this as the key of its texts. */
const invalidLanguage = Object.create(null);

afterEach(() => jest.restoreAllMocks());

test("a solver failure is logged and gives no solution", () => {
  const errorSpy = jest.spyOn(Logger.prototype, "error").mockImplementation();
  expect(findSolution("1+1", invalidLanguage)).toBeNull();
  expect(errorSpy).toHaveBeenCalledWith(expect.any(TypeError));
});
