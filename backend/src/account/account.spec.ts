import { FREE_QUOTA_BYTES, IDEMPOTENCY_KEY_HEADER, MEMBER_QUOTA_BYTES } from "@dogear/contract";
import { days } from "@nestjs/throttler";
import { randomUUID } from "node:crypto";
import { readdir } from "node:fs/promises";
import sharp from "sharp";
import { type SignedInUser, signInUser } from "../../../test/support/test-accounts";
import { setUpTestServer } from "../../../test/support/test-server";
import { waitUntil } from "../../../test/support/wait-until";
import { DatabaseService } from "../database/database.service";
import { StoredObjectsService } from "../media/stored-objects.service";

const server = setUpTestServer({ LOG_LEVEL: "silent" });

test("the quota falls when the trial ends", async () => {
  const { client } = await signInUser(server);
  expect((await client.get("/account")).body.storage.quotaBytes).toBe(MEMBER_QUOTA_BYTES);
  server.clock.advanceTime(days(7));
  expect((await client.get("/account")).body.storage.quotaBytes).toBe(FREE_QUOTA_BYTES);
});

describe("the profile", () => {
  test("stores the trimmed name", async () => {
    const { client } = await signInUser(server);
    await client.patch("/account").send({ displayName: " 王老师 ", grade: "teacher" });
    expect((await client.get("/account")).body.user.displayName).toBe("王老师");
  });

  test("derives the role from the grade", async () => {
    const { client } = await signInUser(server);
    await client.patch("/account").send({ displayName: "王老师", grade: "teacher" });
    const { user } = (await client.get("/account")).body;
    expect(user).toMatchObject({ grade: "teacher", role: "teacher" });
  });

  test.each([
    { displayName: " " },
    { displayName: "a".repeat(31) },
    { displayName: null },
    { grade: "P7" },
  ])("refuses %j", async (body) => {
    const { client } = await signInUser(server);
    expect((await client.patch("/account").send(body)).body.code).toBe("INVALID_REQUEST");
  });
});

describe("deletion", () => {
  async function queryNames(sql: string, values: unknown[] = []): Promise<string[]> {
    const { rows } = await server.app.get(DatabaseService).pool.query(sql, values);
    return rows.map((row) => row.name);
  }

  /** Searches every row of every table, including the job queue's. */
  async function listTablesMentioning({ user, phone }: SignedInUser) {
    const tables = await queryNames(`select format('%I.%I', schemaname, tablename) as name
      from pg_tables where schemaname not in ('pg_catalog', 'information_schema')`);
    const selects = tables.map(
      (table) => `select '${table}' as name from ${table} as t where t::text like any($1)`,
    );
    return queryNames(`${selects.join(" union ")} order by name`, [[`%${user.id}%`, `%${phone}%`]]);
  }

  async function countStoredFiles() {
    const entries = await readdir(server.mediaDirectory, { recursive: true, withFileTypes: true });
    return entries.filter((entry) => entry.isFile()).length;
  }

  async function createUserWithData() {
    const signedInUser = await signInUser(server);
    const { client } = signedInUser;
    const photo = await sharp({
      create: { width: 40, height: 40, channels: 3, background: "white" },
    })
      .jpeg()
      .toBuffer();
    const { key } = (await client.post("/media").attach("file", photo, "page.jpg")).body;
    const data = { subject: "math", photoKey: key };
    const change = { type: "mistake", id: randomUUID(), updatedAt: server.clock.now(), data };
    await client
      .post("/sync")
      .send({ changes: [change] })
      .expect(200);
    await client
      .post("/feedback")
      .set(IDEMPOTENCY_KEY_HEADER, "key")
      .field("text", "Hello")
      .attach("screenshot", photo, "screen.jpg")
      .expect(201);
    await client.post("/dev/store").send({ event: "purchase", plan: "month" }).expect(200);
    await client.post("/membership/orders").send({ plan: "month", source: "alipay" }).expect(201);
    return signedInUser;
  }

  test("signs out every device at once", async () => {
    const first = await signInUser(server);
    const second = await signInUser(server, first.phone);
    await first.client.delete("/account").expect(204);
    expect((await second.client.get("/account")).body.code).toBe("ACCOUNT_DELETED");
  });

  test("frees the number for a new account", async () => {
    const { client, phone, user } = await signInUser(server);
    await client.delete("/account");
    expect((await signInUser(server, phone)).user.id).not.toBe(user.id);
  });

  test("removes every row and file of that user alone, even after a failed attempt", async () => {
    const isErasureFinished = async () =>
      (await queryNames("select name from pgboss.job where name = 'erase-user'")).length === 0;
    const otherUser = await createUserWithData();
    const expectedTables = await listTablesMentioning(otherUser);
    const expectedFileCount = await countStoredFiles();
    const deletedUser = await createUserWithData();
    await waitUntil(isErasureFinished);
    jest
      .spyOn(server.app.get(StoredObjectsService), "deleteUserObjects")
      .mockRejectedValueOnce(new Error("Outage"));

    await deletedUser.client.delete("/account");
    await waitUntil(isErasureFinished);

    expect(await listTablesMentioning(deletedUser)).toEqual([]);
    expect(await listTablesMentioning(otherUser)).toEqual(expectedTables);
    expect(expectedTables).toContain("public.users");
    expect(await countStoredFiles()).toBe(expectedFileCount);
  });

  test("cascades to every table that has a user or caller column", async () => {
    const tablesWithoutCascade = await queryNames(`
      select distinct table_name as name from information_schema.columns
      where table_schema = 'public' and column_name ~ '^(user|owner|caller)_(id|key)$' and not exists (
        select from pg_constraint
        where conrelid = to_regclass(quote_ident(table_name)) and confdeltype = 'c')`);
    expect(tablesWithoutCascade).toEqual([]);
  });
});
