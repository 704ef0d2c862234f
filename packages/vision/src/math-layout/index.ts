export { isReadingDoubtful } from "./doubt";
