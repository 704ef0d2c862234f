export { exportWebApp as default } from "./web-stack";
