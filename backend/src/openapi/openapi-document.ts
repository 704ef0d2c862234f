import { DEVICE_ID_HEADER } from "@dogear/contract";
import type { INestApplication, Type } from "@nestjs/common";
import { DiscoveryService } from "@nestjs/core";
import { DocumentBuilder, type OpenAPIObject, SwaggerModule } from "@nestjs/swagger";
import { completeOperation } from "./complete-operation";
import { describeController } from "./describe-controller";
import { createResponseSchemas } from "./response-schemas";
import { ROUTE_DESCRIPTIONS } from "./route-descriptions";

const HTTP_METHODS = ["get", "post", "put", "patch", "delete"] as const;

export function listOperations({ paths }: OpenAPIObject) {
  return Object.entries(paths).flatMap(([path, pathItem]) =>
    HTTP_METHODS.flatMap((method) => {
      const operation = pathItem[method];
      return operation ? { route: `${method.toUpperCase()} ${path}`, method, path, operation } : [];
    }),
  );
}

function createOpenApiDocument(app: INestApplication, modules: Type[]): OpenAPIObject {
  for (const { instance } of app.get(DiscoveryService).getControllers({ include: modules }))
    describeController(instance.constructor);

  const baseDocument = new DocumentBuilder()
    .setTitle("Dogear API")
    .setOpenAPIVersion("3.1.0")
    .addBearerAuth()
    .addApiKey({ type: "apiKey", in: "header", name: DEVICE_ID_HEADER }, "device")
    .build();
  const document = SwaggerModule.createDocument(app, baseDocument, { include: modules });
  for (const { route, operation } of listOperations(document))
    completeOperation(operation, ROUTE_DESCRIPTIONS[route]);
  const schemas = { ...document.components?.schemas, ...createResponseSchemas() };
  return { ...document, components: { ...document.components, schemas } };
}

/** Serves the routes of `modules` at `/openapi.json`. The first request builds the document. */
export function publishOpenApiDocument(app: INestApplication, modules: Type[]): void {
  SwaggerModule.setup("openapi", app, () => createOpenApiDocument(app, modules), {
    ui: false,
    raw: ["json"],
    jsonDocumentUrl: "openapi.json",
  });
}
