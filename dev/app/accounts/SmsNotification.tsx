import type { ApiClient } from "@dogear/mobile/src/api/client";
import { Badge } from "@dogear/mobile/src/components/Badge";
import { useScope } from "@dogear/mobile/src/offline/react/useSession";
import { spacing } from "@dogear/mobile/src/theme";
import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

const DISPLAY_DURATION_MS = 30_000;

export async function fetchLatestCode(api: ApiClient): Promise<string> {
  return (await api.get<{ code: string }>("/dev/sms")).data.code;
}

/** Shows each code that a guest requests, as a phone shows an incoming message. */
export function SmsNotification() {
  const { api, userId } = useScope();
  const insets = useSafeAreaInsets();
  const [code, setCode] = useState<string | null>(null);

  useEffect(() => {
    const interceptorId = api.interceptors.response.use(async (response) => {
      if (response.config.url === "/auth/phone/request") setCode(await fetchLatestCode(api));
      return response;
    });
    return () => api.interceptors.response.eject(interceptorId);
  }, [api]);

  useEffect(() => {
    if (!code) return;
    const timeout = setTimeout(() => setCode(null), userId ? 0 : DISPLAY_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [code, userId]);

  if (!code) return null;
  return (
    <View style={[styles.container, { top: insets.top + spacing.md }]}>
      <Badge tone="info" label={`Test SMS: ${code}`} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: "absolute", right: spacing.lg, pointerEvents: "none" },
});
