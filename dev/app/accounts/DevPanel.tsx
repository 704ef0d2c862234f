import { AppText } from "@dogear/mobile/src/components/AppText";
import { Banner } from "@dogear/mobile/src/components/Banner";
import { Chip, ChipGroup } from "@dogear/mobile/src/components/Chip";
import { Column, Row } from "@dogear/mobile/src/components/Stack";
import { useOfflineClient } from "@dogear/mobile/src/offline/react/useSession";
import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import type { PropsWithChildren } from "react";
import { getDevApi, useDevState } from "./dev-state";
import { fetchLatestCode } from "./SmsNotification";
import { simulateStoreEvent } from "./test-billing-service";

const DAY_MS = 86_400_000;
const CLOCK_STEPS = {
  "+1 day": DAY_MS,
  "+3 days": 3 * DAY_MS,
  "+7 days": 7 * DAY_MS,
  "+31 days": 31 * DAY_MS,
};
const STORE_EVENT_LABELS = {
  renewal: "Renew",
  failed_renewal: "Fail renewal",
  canceled_renewal: "Cancel renewal",
  refund: "Refund",
};
const STORE_OPTIONS = [
  { value: "appstore", label: "App Store" },
  { value: "alipay", label: "Alipay" },
] as const;

function Section({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <Column gap="xs">
      <AppText variant="eyebrow" color="secondary">
        {title}
      </AppText>
      <Row wrap>{children}</Row>
    </Column>
  );
}

function StorePicker() {
  const queryClient = useQueryClient();
  const value = useDevState((state) => state.paymentSource);
  const selectStore = (paymentSource: typeof value) => {
    useDevState.setState({ paymentSource });
    void queryClient.invalidateQueries({ queryKey: ["plans"] });
  };
  return <ChipGroup label="Store" options={STORE_OPTIONS} value={value} onChange={selectStore} />;
}

export function DevPanel({ onDone }: { onDone: () => void }) {
  const client = useOfflineClient();
  const sms = useQuery({
    queryKey: ["devSms"],
    queryFn: () => fetchLatestCode(getDevApi()),
    gcTime: 0,
  });
  const command = useMutation({
    mutationFn: (runCommand: () => Promise<void>) => runCommand(),
    onSuccess: onDone,
  });
  const advanceClock = async (advanceMs: number) => {
    await getDevApi().post("/dev/clock", { advanceMs });
    if (client.getScope().userId) await client.refreshAccount();
  };
  return (
    <>
      <Section title="Latest SMS code">
        <AppText selectable variant="bodyStrong">
          {sms.data ?? "None yet"}
        </AppText>
      </Section>
      <Section title="Store">
        <StorePicker />
      </Section>
      <Section title="Store events">
        {Object.entries(STORE_EVENT_LABELS).map(([event, label]) => (
          <Chip
            key={event}
            label={label}
            onPress={() => command.mutate(() => simulateStoreEvent(event))}
          />
        ))}
      </Section>
      <Section title="Server clock">
        {Object.entries(CLOCK_STEPS).map(([label, advanceMs]) => (
          <Chip
            key={label}
            label={label}
            onPress={() => command.mutate(() => advanceClock(advanceMs))}
          />
        ))}
      </Section>
      {command.isError && <Banner tone="error" title={command.error.message} />}
    </>
  );
}
