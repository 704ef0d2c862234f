import { defineConfig } from "drizzle-kit";

export default defineConfig({
  dialect: "sqlite",
  driver: "expo",
  schema: "./src/**/*.schema.ts",
  out: "./drizzle",
  casing: "snake_case",
});
