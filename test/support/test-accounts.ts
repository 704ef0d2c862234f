import { DEVICE_ID_HEADER, type SignInResponse } from "@dogear/contract";
import { randomInt, randomUUID } from "node:crypto";
import supertest from "supertest";

export function generatePhoneNumber() {
  return `+86139${String(randomInt(1e8)).padStart(8, "0")}`;
}

/** Requests a sign-in code for `phone` and reads it from the dev SMS inbox. */
export async function requestSignInCode(server: { url: string }, phone: string): Promise<string> {
  await supertest(server.url).post("/auth/phone/request").send({ phone }).expect(200);
  const response = await supertest(server.url).get("/dev/sms").query({ phone }).expect(200);
  return response.body.code;
}

export function createGuestClient(server: { url: string }, deviceId: string = randomUUID()) {
  return supertest.agent(server.url).set(DEVICE_ID_HEADER, deviceId);
}

export function createUserClient(server: { url: string }, token: string) {
  return supertest.agent(server.url).auth(token, { type: "bearer" });
}

/**
 * Signs in over HTTP. A new user is a trial member until the server's clock advances seven days.
 * Pass the `phone` of an earlier result to start a second session of that user.
 */
export async function signInUser(server: { url: string }, phone = generatePhoneNumber()) {
  const code = await requestSignInCode(server, phone);
  const response = await supertest(server.url)
    .post("/auth/phone/verify")
    .send({ phone, code })
    .expect(200);
  const session: SignInResponse = response.body;
  return { ...session, phone, client: createUserClient(server, session.token) };
}

export type SignedInUser = Awaited<ReturnType<typeof signInUser>>;
