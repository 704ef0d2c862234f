import { detectPageEdges, scaleCorners, STILL_LONG_EDGE } from "@dogear/vision/edges";
import path from "node:path";
import { loadShrunkPhoto } from "../../bench/edges/load-shrunk-photo";

async function printPageEdges(file: string): Promise<void> {
  const startTime = performance.now();
  // npm runs scripts in the project root, and passes the caller's directory as INIT_CWD.
  const filePath = path.resolve(process.env.INIT_CWD ?? "", file);
  const { image, photoSize } = await loadShrunkPhoto(filePath, STILL_LONG_EDGE);
  const edges = detectPageEdges(image);
  const corners = scaleCorners(edges.corners, image, photoSize).map(roundToTenth);
  const ms = roundToTenth(performance.now() - startTime);
  console.log(JSON.stringify({ file, corners, ms, isConfident: edges.isConfident }));
}

function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

async function main(files: string[]): Promise<void> {
  if (files.length === 0) {
    console.error("Usage: npm run -s edges -- PHOTO...");
    process.exitCode = 1;
  }
  for (const file of files) {
    try {
      await printPageEdges(file);
    } catch (error) {
      console.error(`${file}: ${String(error)}`);
      process.exitCode = 1;
    }
  }
}

void main(process.argv.slice(2));
