import { Logger } from "@nestjs/common";
import { findSolution } from "./find-solution";

const failingPage = {
  get lines() {
    throw new RangeError("Invalid array length");
  },
};

afterEach(() => jest.restoreAllMocks());

test("a failure is logged and gives no solution", () => {
  const errorSpy = jest.spyOn(Logger.prototype, "error").mockImplementation();
  expect(findSolution("1+1", "en", failingPage)).toBeNull();
  expect(errorSpy).toHaveBeenCalledWith(expect.any(RangeError));
});
