import type { Provider } from "@nestjs/common";
import { ConfigService } from "@nestjs/config";
import { type ClassConstructor, plainToInstance } from "class-transformer";
import { validateSync } from "class-validator";
import { existsSync } from "node:fs";
import { listValidationMessages } from "./validation";

export type Environment = Record<string, string | undefined>;

/** A class whose properties are named as environment variables. */
export type SettingsClass<T extends object = object> = ClassConstructor<T>;

/** Returns the process environment, with `.env` supplying the variables that are not set. */
export function loadEnvironment(): Environment {
  if (existsSync(".env")) process.loadEnvFile(".env");
  return process.env;
}

function readSettings<T extends object>(settingsClass: SettingsClass<T>, environment: Environment) {
  // A setting is numeric when its default is. Type metadata would depend on the order of imports.
  const defaults = new Map(Object.entries(new settingsClass()));
  const variables = Object.entries(environment)
    .filter(([, value]) => value)
    .map(([name, value]) => [name, typeof defaults.get(name) === "number" ? Number(value) : value]);
  const settings = plainToInstance(settingsClass, Object.fromEntries(variables) as object);
  const errors = validateSync(settings, { whitelist: true, stopAtFirstError: true });
  return { settings, errors };
}

/** Throws one error that names every missing or invalid variable of `settingsClasses`. */
export function checkSettings(settingsClasses: SettingsClass[], environment: Environment): void {
  const messages = settingsClasses.flatMap((settingsClass) =>
    listValidationMessages(readSettings(settingsClass, environment).errors),
  );
  if (messages.length > 0)
    throw new Error(["Missing or invalid settings (see .env.example):", ...messages].join("\n  "));
}

export function parseSettings<T extends object>(
  settingsClass: SettingsClass<T>,
  environment: Environment,
): T {
  checkSettings([settingsClass], environment);
  return readSettings(settingsClass, environment).settings;
}

/** Makes `settingsClass` injectable. An invalid variable stops the server at start. */
export function provideSettings<T extends object>(settingsClass: SettingsClass<T>): Provider {
  return {
    provide: settingsClass,
    inject: [ConfigService],
    useFactory: (config: ConfigService) =>
      parseSettings(settingsClass, config.getOrThrow<Environment>("environment")),
  };
}
