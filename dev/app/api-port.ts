/** Set by `npm run dev`. */
export const DEV_API_PORT = process.env.EXPO_PUBLIC_API_PORT ?? "3000";
