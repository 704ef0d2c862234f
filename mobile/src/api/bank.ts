import type { QuestionDetail, QuestionListResponse } from "@dogear/contract";
import axios, { type AxiosError } from "axios";
import { convertAxiosError } from "./api-error";
import type { ApiClient } from "./client";

export async function fetchQuestion(api: ApiClient, questionId: string): Promise<QuestionDetail> {
  return (await api.get<QuestionDetail>(`/questions/${encodeURIComponent(questionId)}`)).data;
}

export async function fetchKnowledgePointQuestions(
  api: ApiClient,
  knowledgePointId: string,
  cursor: string | null,
): Promise<QuestionListResponse> {
  const path = `/knowledge-points/${encodeURIComponent(knowledgePointId)}/questions`;
  return (await api.get<QuestionListResponse>(path, { params: { cursor } })).data;
}

/** Sends no credentials, because an imported question can name a figure on another host. */
export async function fetchFigure(api: ApiClient, imageUrl: string): Promise<Uint8Array> {
  const { baseURL, timeout } = api.defaults;
  const response = await axios
    .get<ArrayBuffer>(imageUrl, { baseURL, timeout, responseType: "arraybuffer" })
    .catch((error: AxiosError) => Promise.reject(convertAxiosError(error)));
  return new Uint8Array(response.data);
}
