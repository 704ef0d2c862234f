import { createPhoneServices } from "./src/services/phone-services";
import { startApp } from "./start-app";

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL must be set when the app is bundled.");

startApp(createPhoneServices(apiUrl));
