import { IDEMPOTENCY_KEY_HEADER, TIME_ZONE_HEADER, TRIAL_DAYS } from "@dogear/contract";
import { renderPhoto } from "@dogear/dev-server/sample-photos/render-photo";
import { createGuestClient, signInUser } from "../../../../test/support/test-accounts";
import { setUpTestServer } from "../../../../test/support/test-server";
import { RecognitionService } from "../../recognition/recognition.service";

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;

type Client = ReturnType<typeof createGuestClient>;

const server = setUpTestServer();
let recognitionSpy: jest.SpyInstance;
let photo: Buffer;

// These tests make over a hundred searches, so the photo is recognized only once.
beforeAll(async () => {
  photo = await renderPhoto("Why is the sky blue?", { width: 480 });
  const recognition = server.app.get(RecognitionService);
  const page = await recognition.recognizeQuestionPhoto(photo);
  recognitionSpy = jest.spyOn(recognition, "recognizeQuestionPhoto").mockResolvedValue(page);
});

function searchPhoto(client: Client, headers = {}, file = photo) {
  return client.post("/search").set(headers).attach("photo", file, "photo.jpg");
}

async function searchConcurrently(client: Client, count: number, headers = {}) {
  const responses = await Promise.all(
    Array.from({ length: count }, () => searchPhoto(client, headers)),
  );
  return responses.map((response) => response.status);
}

async function createExhaustedGuest(headers = {}) {
  const client = createGuestClient(server);
  await searchConcurrently(client, 10, headers);
  return { client };
}

function advanceToUtcHour(hour: number) {
  server.clock.advanceTime(DAY_MS - (server.clock.now().getTime() % DAY_MS) + hour * HOUR_MS);
}

test("the eleventh search is refused before recognition", async () => {
  const { client } = await createExhaustedGuest();
  recognitionSpy.mockClear();
  const { body } = await searchPhoto(client).expect(429);
  expect(body.code).toBe("DAILY_LIMIT_REACHED");
  expect(recognitionSpy).not.toHaveBeenCalled();
});

test("exactly ten of sixteen concurrent searches succeed", async () => {
  const statuses = await searchConcurrently(createGuestClient(server), 16);
  expect(statuses.sort()).toEqual([...Array(10).fill(200), ...Array(6).fill(429)]);
});

test("a text search is not counted", async () => {
  const client = createGuestClient(server);
  await client.post("/search").send({ text: "Why is the sky blue?" }).expect(200);
  await client.get("/search/allowance").expect({ remainingToday: 10 });
});

test("a text search works at the limit", async () => {
  const { client } = await createExhaustedGuest();
  const { body } = await client.post("/search").send({ text: "Why is the sky blue?" }).expect(200);
  expect(body.remainingToday).toBe(0);
});

describe("with an idempotency key", () => {
  const headers = { [IDEMPOTENCY_KEY_HEADER]: "search-1" };

  test("concurrent retries count once", async () => {
    const client = createGuestClient(server);
    await searchConcurrently(client, 4, headers);
    await client.get("/search/allowance").expect({ remainingToday: 9 });
  });

  test("the tenth search can be retried", async () => {
    const client = createGuestClient(server);
    await searchConcurrently(client, 9);
    await searchPhoto(client, headers);
    expect((await searchPhoto(client, headers)).body.remainingToday).toBe(0);
  });

  test("a retry on the next day is not counted", async () => {
    const client = createGuestClient(server);
    await searchPhoto(client, headers);
    server.clock.advanceTime(DAY_MS);
    expect((await searchPhoto(client, headers)).body.remainingToday).toBe(10);
  });

  test("another photo counts again", async () => {
    const client = createGuestClient(server);
    await searchPhoto(client, headers);
    const { body } = await searchPhoto(client, headers, await renderPhoto("Why is grass green?"));
    expect(body.remainingToday).toBe(8);
  });
});

describe("in the caller's time zone", () => {
  const shanghai = { [TIME_ZONE_HEADER]: "Asia/Shanghai" };

  test("the limit resets at midnight", async () => {
    advanceToUtcHour(15);
    const { client } = await createExhaustedGuest(shanghai);
    server.clock.advanceTime(HOUR_MS);
    expect((await searchPhoto(client, shanghai)).body.remainingToday).toBe(9);
  });

  test("moving to a zone where it is already tomorrow does not reset the limit", async () => {
    advanceToUtcHour(12);
    const { client } = await createExhaustedGuest(shanghai);
    await searchPhoto(client, { [TIME_ZONE_HEADER]: "Pacific/Kiritimati" }).expect(429);
  });
});

test("a member has no limit", async () => {
  const { client } = await signInUser(server);
  expect(await searchConcurrently(client, 11)).toEqual(Array(11).fill(200));
  await client.get("/search/allowance").expect({ remainingToday: null });
});

test("a free account has one count across its sessions", async () => {
  const firstSession = await signInUser(server);
  server.clock.advanceTime(TRIAL_DAYS * DAY_MS);
  const secondSession = await signInUser(server, firstSession.phone);
  await searchPhoto(firstSession.client);
  await secondSession.client.get("/search/allowance").expect({ remainingToday: 9 });
});
