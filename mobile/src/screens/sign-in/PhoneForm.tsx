import { normalizePhoneNumber } from "@dogear/contract/phone";
import { useMutation } from "@tanstack/react-query";
import { parsePhoneNumberFromString } from "libphonenumber-js/mobile";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { Field } from "../../components/Field";
import { getDeviceRegion } from "./phone-regions";
import { RegionPicker } from "./RegionPicker";
import { SendCodeError } from "./SendCodeError";

export interface PhoneFormProps {
  /** In E.164 form. */
  initialPhone?: string;
  onSendCode: (phone: string) => Promise<void>;
}

function getDefaultValues(initialPhone = "") {
  const phoneNumber = parsePhoneNumberFromString(initialPhone);
  return {
    region: phoneNumber?.country ?? getDeviceRegion(),
    number: phoneNumber?.formatNational() ?? "",
  };
}

export function PhoneForm({ initialPhone, onSendCode }: PhoneFormProps) {
  const { t } = useTranslation("signIn");
  const { control, handleSubmit, setError } = useForm({
    defaultValues: getDefaultValues(initialPhone),
  });
  const region = useController({ control, name: "region" });
  const number = useController({ control, name: "number" });
  const sendCode = useMutation({ mutationFn: onSendCode });

  const submitForm = handleSubmit((values) => {
    const phone = normalizePhoneNumber(values.number, values.region);
    if (!phone) setError("number", { message: t("phone.invalid") });
    else if (!sendCode.isPending) sendCode.mutate(phone);
  });

  return (
    <>
      <Field
        label={t("phone.label")}
        inputMode="tel"
        autoComplete="tel"
        value={number.field.value}
        error={number.fieldState.error?.message}
        onChangeText={number.field.onChange}
        onSubmitEditing={submitForm}
        leading={<RegionPicker value={region.field.value} onChange={region.field.onChange} />}
      />
      {sendCode.isError && <SendCodeError error={sendCode.error} />}
      <Button label={t("phone.send")} isLoading={sendCode.isPending} onPress={submitForm} />
    </>
  );
}
