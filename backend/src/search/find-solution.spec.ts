import { Logger } from "@nestjs/common";
import { findSolution } from "./find-solution";

jest.mock("@dogear/curriculum/solver", () => ({
  solveProblem: () => {
    throw new RangeError("Division by zero");
  },
}));

test("a solver failure is logged and gives no solution", () => {
  const errorSpy = jest.spyOn(Logger.prototype, "error").mockImplementation();
  expect(findSolution("1+1", "en")).toBeNull();
  expect(errorSpy).toHaveBeenCalledWith(expect.any(RangeError));
});
