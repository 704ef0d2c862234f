import { Screen } from "../../components/Screen";
import { CodeStep } from "./CodeStep";
import { HistoryStep, ProfileStep, TrialStep } from "./FollowUpSteps";
import { MethodStep } from "./MethodStep";
import { useSignInFlow } from "./useSignInFlow";

export function SignInScreen() {
  const { step, showNextStep, editPhone, sendCode, startSession } = useSignInFlow();
  return (
    <Screen title="" onBack={step.name === "code" ? () => editPhone(step.phone) : undefined}>
      {step.name === "method" && (
        <MethodStep initialPhone={step.phone} onSendCode={sendCode} onVerified={startSession} />
      )}
      {step.name === "code" && (
        <CodeStep
          key={step.resendAt}
          sentCode={step}
          onSendCode={sendCode}
          onVerified={startSession}
        />
      )}
      {step.name === "profile" && <ProfileStep onDone={showNextStep} />}
      {step.name === "history" && (
        <HistoryStep searchCount={step.searchCount} onDone={showNextStep} />
      )}
      {step.name === "trial" && <TrialStep onDone={showNextStep} />}
    </Screen>
  );
}
