import { z } from "zod";

export const rectangleSchema = z.object({
  x: z.number(),
  y: z.number(),
  width: z.number(),
  height: z.number(),
});
export type Rectangle = z.infer<typeof rectangleSchema>;

export const rotationSchema = z.literal([0, 90, 180, 270]).describe("Clockwise degrees.");
export type Rotation = z.infer<typeof rotationSchema>;
