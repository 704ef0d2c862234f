import { DEVICE_ID_HEADER } from "@dogear/contract";
import { SmsInbox } from "@dogear/dev-server/accounts/sms-inbox";
import { days, minutes } from "@nestjs/throttler";
import { randomUUID } from "node:crypto";
import supertest from "supertest";
import {
  generatePhoneNumber,
  requestSignInCode,
  signInUser,
} from "../../../../test/support/test-accounts";
import { setUpTestServer } from "../../../../test/support/test-server";
import { DatabaseService } from "../../database/database.service";

const ADDRESS_LIMIT = 55;
const server = setUpTestServer({ SMS_LIMIT_PER_ADDRESS: `${ADDRESS_LIMIT}`, LOG_LEVEL: "silent" });
let phone: string;

beforeEach(() => {
  phone = generatePhoneNumber();
  server.clock.advanceTime(days(1));
});

function requestCode(phoneNumber = phone) {
  return supertest(server.url).post("/auth/phone/request").send({ phone: phoneNumber });
}

function verifyCode(code: string, phoneNumber = phone) {
  return supertest(server.url).post("/auth/phone/verify").send({ phone: phoneNumber, code });
}

function getIncorrectCode(code: string) {
  return code === "000000" ? "000001" : "000000";
}

function sendConcurrently(count: number, sendRequest: () => supertest.Test) {
  return Promise.all(Array.from({ length: count }, sendRequest));
}

async function queryRows(sql: string, values: string[] = []) {
  return (await server.app.get(DatabaseService).pool.query(sql, values)).rows;
}

describe("a code", () => {
  test("signs in the same user however the number is typed", async () => {
    const first = await signInUser(server, "+8613800138000");
    const second = await signInUser(server, "０１３８-0013 8000");
    expect(second.user.id).toBe(first.user.id);
  });

  test("is not sent to an invalid number", async () => {
    expect((await requestCode("138001380")).body.code).toBe("INVALID_PHONE");
  });

  test("is stored with neither its digits nor the number", async () => {
    const code = await requestSignInCode(server, phone);
    const storedText = JSON.stringify(await queryRows("select * from phone_codes"));
    expect(code).toMatch(/^\d{6}$/);
    expect(storedText).not.toMatch(new RegExp(`${code}|${phone.slice(3)}`));
  });

  test("works once, even in racing requests", async () => {
    const code = await requestSignInCode(server, phone);
    const responses = await sendConcurrently(4, () => verifyCode(code));
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400, 400]);
  });

  test("belongs to one number", async () => {
    const code = await requestSignInCode(server, generatePhoneNumber());
    await requestCode();
    expect((await verifyCode(code)).body.code).toBe("CODE_INCORRECT");
  });

  test("expires after five minutes", async () => {
    const code = await requestSignInCode(server, phone);
    server.clock.advanceTime(minutes(5));
    expect((await verifyCode(code)).body.code).toBe("CODE_EXPIRED");
  });

  test("is replaced by a newer code", async () => {
    const oldCode = await requestSignInCode(server, phone);
    server.clock.advanceTime(minutes(1));
    const newCode = await requestSignInCode(server, phone);
    await verifyCode(oldCode).expect(400);
    await verifyCode(newCode).expect(200);
  });

  test("allows five attempts, even in racing requests", async () => {
    const code = await requestSignInCode(server, phone);
    const responses = await sendConcurrently(8, () => verifyCode(getIncorrectCode(code)));
    const remainingCounts = responses.flatMap(({ body }) => body.remainingAttempts ?? []);
    expect(remainingCounts.sort()).toEqual([0, 1, 2, 3, 4]);
    expect((await verifyCode(code)).body.code).toBe("CODE_ATTEMPTS_EXCEEDED");
  });

  test("creates no user when it is refused", async () => {
    await verifyCode(getIncorrectCode(await requestSignInCode(server, phone))).expect(400);
    expect(await queryRows("select from users where auth_id = $1", [`phone:${phone}`])).toEqual([]);
  });
});

describe("SMS limits", () => {
  test("racing requests for one number send one code", async () => {
    const responses = await sendConcurrently(4, () => requestCode());
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 429, 429, 429]);
  });

  test("a number receives ten codes in 24 hours", async () => {
    for (let index = 0; index < 10; index++) {
      await requestCode().expect(200);
      server.clock.advanceTime(minutes(1));
    }
    const response = await requestCode().expect(429);
    server.clock.advanceTime(Number(response.headers["retry-after"]) * 1_000);
    await requestCode().expect(200);
  });

  test("a device requests fifty codes in 24 hours", async () => {
    const deviceId = randomUUID();
    const responses = await sendConcurrently(52, () =>
      requestCode(generatePhoneNumber()).set(DEVICE_ID_HEADER, deviceId),
    );
    expect(responses.filter(({ ok }) => ok)).toHaveLength(50);
  });

  test("an address requests SMS_LIMIT_PER_ADDRESS codes in 24 hours", async () => {
    const responses = await sendConcurrently(ADDRESS_LIMIT + 2, () =>
      requestCode(generatePhoneNumber()),
    );
    expect(responses.filter(({ ok }) => ok)).toHaveLength(ADDRESS_LIMIT);
  });

  test("a failed delivery is reported and can be retried at once", async () => {
    jest
      .spyOn(server.app.get(SmsInbox), "sendSignInCode")
      .mockRejectedValueOnce(new Error("Outage"));
    expect((await requestCode()).body.code).toBe("SMS_UNAVAILABLE");
    await requestCode().expect(200);
  });
});
