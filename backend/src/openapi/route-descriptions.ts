import { RECORD_TYPES } from "@dogear/contract";
import * as responses from "@dogear/contract/responses";
import type { ZodType } from "zod";
import type { Content, Schema } from "./openapi-types";

export interface RouteDescription {
  summary: string;
  /** The success body: a schema for JSON, the content of another format, or null for none. */
  response: ZodType | Content | null;
  /** The multipart file. A route whose file is optional also accepts JSON. */
  file?: { fieldName: string; isOptional?: boolean };
  /** The body of a route that has no DTO. */
  content?: Content;
}

const SYNC_CHANGE_SCHEMA: Schema = {
  type: "object",
  required: ["type", "id", "updatedAt"],
  properties: {
    type: { type: "string", enum: [...RECORD_TYPES] },
    id: { type: "string", format: "uuid" },
    updatedAt: { type: "string", format: "date-time" },
    deleted: { type: "boolean", default: false },
    data: { type: "object" },
    editVersion: { type: "object", additionalProperties: { type: "integer", minimum: 1 } },
  },
};

const SYNC_PUSH_SCHEMA: Schema = {
  type: "object",
  required: ["changes"],
  properties: { changes: { type: "array", items: SYNC_CHANGE_SCHEMA } },
};

const ALIPAY_FORM_SCHEMA: Schema = {
  type: "object",
  required: ["sign", "sign_type"],
  properties: { sign: { type: "string" }, sign_type: { type: "string", enum: ["RSA2"] } },
  additionalProperties: { type: "string" },
};

const FILE = { schema: { type: "string", format: "binary" } };
const PLAIN_TEXT: Content = { "text/plain": { schema: { type: "string" } } };

export const ROUTE_DESCRIPTIONS: Partial<Record<string, RouteDescription>> = {
  "GET /account": { summary: "Get the account", response: responses.accountResponseSchema },
  "PATCH /account": { summary: "Update the profile", response: responses.userSchema },
  "DELETE /account": { summary: "Delete the account and its data", response: null },
  "GET /auth/methods": {
    summary: "List sign-in methods",
    response: responses.signInMethodsResponseSchema,
  },
  "POST /auth/oauth": {
    summary: "Sign in with Apple or Google",
    response: responses.signInResponseSchema,
  },
  "POST /auth/phone/request": {
    summary: "Send a code",
    response: responses.phoneCodeResponseSchema,
  },
  "POST /auth/phone/verify": {
    summary: "Sign in with a code",
    response: responses.signInResponseSchema,
  },
  "POST /auth/signout": { summary: "Revoke the session", response: null },
  "POST /explain": {
    summary: "Generate an explanation",
    response: responses.explainResponseSchema,
  },
  "POST /feedback": {
    summary: "Send feedback",
    response: null,
    file: { fieldName: "screenshot", isOptional: true },
  },
  "GET /figures/{id}": { summary: "Download a question's figure", response: { "image/*": FILE } },
  "GET /health": { summary: "Check readiness", response: responses.healthResponseSchema },
  "GET /knowledge-points/{id}": {
    summary: "Get a knowledge point",
    response: responses.knowledgePointSchema,
  },
  "GET /knowledge-points/{id}/questions": {
    summary: "List a knowledge point's questions",
    response: responses.questionListResponseSchema,
  },
  "POST /media": {
    summary: "Upload a photo or PDF",
    response: responses.mediaUploadResponseSchema,
    file: { fieldName: "file" },
  },
  "GET /media/{key}": {
    summary: "Download one of the user's files",
    response: { "image/*": FILE, "application/pdf": FILE },
  },
  "POST /media/lookup": {
    summary: "List missing files",
    response: responses.mediaLookupResponseSchema,
  },
  "GET /media/usage": { summary: "Get the storage in use", response: responses.storageUsageSchema },
  "POST /membership/orders": {
    summary: "Start a purchase",
    response: responses.createOrderResponseSchema,
  },
  "DELETE /membership/orders/{orderId}": { summary: "Cancel a pending order", response: null },
  "POST /membership/receipts": { summary: "Submit receipts", response: responses.membershipSchema },
  "POST /membership/restore": {
    summary: "Restore purchases",
    response: responses.membershipSchema,
  },
  "GET /metrics": { summary: "Get metrics, without a proxy", response: PLAIN_TEXT },
  "POST /notifications/alipay": {
    summary: "Receive an Alipay trade notification",
    response: PLAIN_TEXT,
    content: { "application/x-www-form-urlencoded": { schema: ALIPAY_FORM_SCHEMA } },
  },
  "POST /notifications/appstore": { summary: "Receive an App Store notification", response: null },
  "POST /ocr": {
    summary: "Recognize the text of a photo",
    response: responses.ocrResponseSchema,
    file: { fieldName: "photo" },
  },
  "GET /questions/{id}": { summary: "Get a question", response: responses.questionDetailSchema },
  "POST /search": {
    summary: "Search by photo or text",
    response: responses.searchResponseSchema,
    file: { fieldName: "photo", isOptional: true },
  },
  "GET /search/allowance": {
    summary: "Get today's allowance",
    response: responses.searchAllowanceSchema,
  },
  "POST /search/page": {
    summary: "Search every question on a page",
    response: responses.pageSearchResponseSchema,
    file: { fieldName: "photo" },
  },
  "GET /sync": { summary: "Pull changes", response: responses.syncPullResponseSchema },
  "POST /sync": {
    summary: "Push changes",
    response: responses.syncPushResponseSchema,
    content: { "application/json": { schema: SYNC_PUSH_SCHEMA } },
  },
  "POST /translate": { summary: "Translate text", response: responses.translateResponseSchema },
};
