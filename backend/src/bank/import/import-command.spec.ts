import { mkdir, writeFile } from "node:fs/promises";
import { createServer } from "node:http";
import { once } from "node:events";
import path from "node:path";
import { create as createArchive } from "tar";
import { createGuestClient } from "../../../../test/support/test-accounts";
import { setUpTestServer } from "../../../../test/support/test-server";
import { runImportCommand } from "./import-command";
import { downloadAndImportPublicSet } from "./import-sources";

const server = setUpTestServer();

async function getQuestion(id) {
  return (await createGuestClient(server).get(`/questions/${id}`)).body.question;
}

async function runCommand(args) {
  const lines = [];
  const spies = ["log", "error"].map((method) =>
    jest.spyOn(console, method).mockImplementation((line) => lines.push(line)),
  );
  const environment = { INIT_CWD: server.mediaDirectory };
  const exitCode = await runImportCommand(args, environment, async () => server.databaseUrl);
  for (const spy of spies) spy.mockRestore();
  return { exitCode, output: lines.join("\n") };
}

describe("a file with one bad row", () => {
  let result;

  beforeAll(async () => {
    const rows = ["id,stem,answer,explanation", "good,Add 2 and 3.,5,2+3=5", "bad,Add 4.,,4+4=8"];
    await writeFile(path.join(server.mediaDirectory, "week.csv"), rows.join("\n"));
    result = await runCommand(["week.csv", "--subject=math", "--grade=P1", "--license=CC0"]);
  });

  it("imports the good row, with the file as its source", async () => {
    expect((await getQuestion("good")).source).toEqual({ name: "week", license: "CC0" });
  });

  it("reports the bad row by line and fails", () => {
    const output = expect.stringContaining("week.csv line 3: answer is empty");
    expect(result).toEqual({ exitCode: 1, output });
  });
});

it("lists the sets when the name is unknown", async () => {
  expect((await runCommand(["gsm9k"])).output).toContain("dogear, tal-scq5k, gsm8k");
});

describe("downloading a set", () => {
  const publisher = createServer((request, response) => {
    if (request.url === "/openai/grade-school-math/tar.gz/3101c7d50724")
      createArchive({ cwd: server.mediaDirectory, gzip: true }, ["repository"]).pipe(response);
    else response.writeHead(404).end();
  });
  const downloadSet = (name) =>
    downloadAndImportPublicSet(server.app, name, `http://127.0.0.1:${publisher.address().port}`);

  beforeAll(async () => {
    const directory = path.join(server.mediaDirectory, "repository/grade_school_math/data");
    await mkdir(directory, { recursive: true });
    const record = { question: "Double 4.", answer: "4+4=8\n#### 8" };
    await writeFile(path.join(directory, "train.jsonl"), JSON.stringify(record));
    await writeFile(path.join(directory, "test.jsonl"), "");
    await once(publisher.listen(0, "127.0.0.1"), "listening");
  });
  afterAll(() => publisher.close().closeAllConnections());

  it("imports the archive of the pinned commit", async () => {
    await downloadSet("gsm8k");
    expect(await getQuestion("gsm8k:train-0")).toMatchObject({ stem: "Double 4.", answer: "8" });
  });

  it("suggests --from when the publisher refuses", async () => {
    await expect(downloadSet("tal-scq5k")).rejects.toThrow("pass --from DIR");
  });
});
