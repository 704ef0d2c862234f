import { type DynamicModule, Module, type Provider } from "@nestjs/common";
import { ConfigModule } from "@nestjs/config";
import { Clock } from "./clock";
import type { Environment } from "./settings";

/** Makes the environment, the clock and the entry point's providers injectable in every module. */
@Module({})
export class CoreModule {
  static register(
    environment: Environment,
    clock = new Clock(),
    serviceProviders: Provider[] = [],
  ): DynamicModule {
    const providers = [{ provide: Clock, useValue: clock }, ...serviceProviders];
    const configModule = ConfigModule.forRoot({
      isGlobal: true,
      ignoreEnvFile: true,
      load: [() => ({ environment })],
    });
    return {
      module: CoreModule,
      global: true,
      imports: [configModule],
      providers,
      exports: providers,
    };
  }
}
