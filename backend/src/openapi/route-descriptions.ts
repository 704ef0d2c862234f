import { RECORD_TYPES } from "@dogear/contract";
import type { Schema } from "./openapi-types";

export interface RouteDescription {
  summary: string;
  /** The name of a type in `packages/contract`, or a description. */
  responseType?: string;
  /** The multipart file. A route whose file is optional also accepts JSON. */
  file?: { fieldName: string; isOptional?: boolean };
  /** The body of a route that has no DTO, by media type. */
  content?: Record<string, { schema: Schema }>;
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

export const ROUTE_DESCRIPTIONS: Partial<Record<string, RouteDescription>> = {
  "GET /account": { summary: "Get the account", responseType: "AccountResponse" },
  "PATCH /account": { summary: "Update the profile", responseType: "User" },
  "DELETE /account": { summary: "Delete the account and its data" },
  "GET /auth/methods": { summary: "List sign-in methods", responseType: "SignInMethodsResponse" },
  "POST /auth/oauth": { summary: "Sign in with Apple or Google", responseType: "SignInResponse" },
  "POST /auth/phone/request": { summary: "Send a code", responseType: "PhoneCodeResponse" },
  "POST /auth/phone/verify": { summary: "Sign in with a code", responseType: "SignInResponse" },
  "POST /auth/signout": { summary: "Revoke the session" },
  "POST /explain": { summary: "Generate an explanation", responseType: "ExplainResponse" },
  "POST /feedback": {
    summary: "Send feedback",
    file: { fieldName: "screenshot", isOptional: true },
  },
  "GET /figures/{id}": { summary: "Download a question's figure", responseType: "The image" },
  "GET /health": { summary: "Check readiness", responseType: '{"status": "ok"}' },
  "GET /knowledge-points/{id}": {
    summary: "Get a knowledge point",
    responseType: "KnowledgePoint",
  },
  "GET /knowledge-points/{id}/questions": {
    summary: "List a knowledge point's questions",
    responseType: "QuestionListResponse",
  },
  "POST /media": {
    summary: "Upload a photo or PDF",
    responseType: "MediaUploadResponse",
    file: { fieldName: "file" },
  },
  "GET /media/{key}": { summary: "Download one of the user's files", responseType: "The file" },
  "POST /media/lookup": { summary: "List missing files", responseType: "MediaLookupResponse" },
  "GET /media/usage": { summary: "Get the storage in use", responseType: "StorageUsage" },
  "POST /membership/orders": { summary: "Start a purchase", responseType: "CreateOrderResponse" },
  "DELETE /membership/orders/{orderId}": { summary: "Cancel a pending order" },
  "POST /membership/receipts": { summary: "Submit receipts", responseType: "Membership" },
  "POST /membership/restore": { summary: "Restore purchases", responseType: "Membership" },
  "GET /metrics": { summary: "Get metrics, without a proxy", responseType: "Prometheus text" },
  "POST /notifications/alipay": {
    summary: "Receive an Alipay trade notification",
    responseType: 'The text "success"',
    content: { "application/x-www-form-urlencoded": { schema: ALIPAY_FORM_SCHEMA } },
  },
  "POST /notifications/appstore": { summary: "Receive an App Store notification" },
  "POST /ocr": {
    summary: "Recognize the text of a photo",
    responseType: "OcrResponse",
    file: { fieldName: "photo" },
  },
  "GET /questions/{id}": { summary: "Get a question", responseType: "QuestionDetail" },
  "POST /search": {
    summary: "Search by photo or text",
    responseType: "SearchResponse",
    file: { fieldName: "photo", isOptional: true },
  },
  "GET /search/allowance": { summary: "Get today's allowance", responseType: "SearchAllowance" },
  "POST /search/page": {
    summary: "Search every question on a page",
    responseType: "PageSearchResponse",
    file: { fieldName: "photo" },
  },
  "GET /sync": { summary: "Pull changes", responseType: "SyncPullResponse" },
  "POST /sync": {
    summary: "Push changes",
    responseType: "SyncPushResponse",
    content: { "application/json": { schema: SYNC_PUSH_SCHEMA } },
  },
  "POST /translate": { summary: "Translate text", responseType: "TranslateResponse" },
};
