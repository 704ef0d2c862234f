import type { PaidPlan } from "@dogear/contract";
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { InlineError } from "../../components/ErrorState";
import { Skeleton } from "../../components/Skeleton";
import { Column } from "../../components/Stack";
import type { BillingService } from "../../services/accounts/billing-service";
import { PlanOption } from "./PlanOption";
import { PurchaseButton } from "./PurchaseButton";

export function PlanPicker({ billing }: { billing: BillingService }) {
  const { t } = useTranslation("membership");
  const {
    data: offers,
    isPending,
    refetch,
  } = useQuery({ queryKey: ["plans"], queryFn: () => billing.getPlans() });
  const [selectedPlan, setSelectedPlan] = useState<PaidPlan>();
  if (isPending) return <Skeleton />;
  if (!offers?.length)
    return <InlineError error={{ code: "BILLING_UNAVAILABLE" }} onRetry={refetch} />;

  const selectedOffer = offers.find(({ plan }) => plan === selectedPlan) ?? offers[0];
  return (
    <>
      <Column role="radiogroup" aria-label={t("plans.title")} gap="sm">
        {offers.map((offer) => (
          <PlanOption
            key={offer.plan}
            offer={offer}
            isSelected={offer === selectedOffer}
            onSelect={() => setSelectedPlan(offer.plan)}
          />
        ))}
      </Column>
      <PurchaseButton billing={billing} offer={selectedOffer} />
    </>
  );
}
