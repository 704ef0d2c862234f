import type { Provider } from "@nestjs/common";
import { ConfigService } from "@nestjs/config";
import { type ClassConstructor, plainToInstance } from "class-transformer";
import { validateSync } from "class-validator";
import { existsSync } from "node:fs";
import { listValidationMessages } from "./validation";

export type Environment = Record<string, string | undefined>;

/** Returns the process environment, with `.env` supplying the variables that are not set. */
export function loadEnvironment(): Environment {
  if (existsSync(".env")) process.loadEnvFile(".env");
  return process.env;
}

/** Validates `environment` against a class whose properties are named as its variables. */
export function parseSettings<T extends object>(
  settingsClass: ClassConstructor<T>,
  environment: Environment,
): T {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const settings = plainToInstance(settingsClass, variables, { enableImplicitConversion: true });
  const errors = validateSync(settings, { whitelist: true, stopAtFirstError: true });
  if (errors.length > 0) {
    throw new Error(
      `Invalid settings: ${listValidationMessages(errors).join("; ")}. See .env.example.`,
    );
  }
  return settings;
}

/** Makes `settingsClass` injectable. An invalid variable stops the server at start. */
export function provideSettings<T extends object>(settingsClass: ClassConstructor<T>): Provider {
  return {
    provide: settingsClass,
    inject: [ConfigService],
    useFactory: (config: ConfigService) =>
      parseSettings(settingsClass, config.getOrThrow<Environment>("environment")),
  };
}
