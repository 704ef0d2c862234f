// Preloaded in every thread of a test server. After the message "crash-workers", each recognition
// worker that is already running exits in the middle of its next task.
const { getEnvironmentData, isMainThread, setEnvironmentData } = require("node:worker_threads");

if (isMainThread) {
  const crashCounter = new Int32Array(new SharedArrayBuffer(4));
  setEnvironmentData("crashCounter", crashCounter);
  process.on("message", (message) => {
    if (message === "crash-workers") Atomics.add(crashCounter, 0, 1);
  });
} else {
  const crashCounter = getEnvironmentData("crashCounter");
  const initialCrashCount = Atomics.load(crashCounter, 0);
  const { prototype } = require("onnxruntime-node").InferenceSession;
  const { run } = prototype;
  prototype.run = function runOrExit(...args) {
    if (Atomics.load(crashCounter, 0) > initialCrashCount) process.exit(1);
    return run.apply(this, args);
  };
}
