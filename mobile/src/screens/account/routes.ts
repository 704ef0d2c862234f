import { FeedbackScreen } from "../feedback/FeedbackScreen";
import { MembershipScreen } from "../membership/MembershipScreen";
import { SignInScreen } from "../sign-in/SignInScreen";
import { PrivacyScreen, TermsScreen } from "./LegalScreens";
import { ProfileScreen } from "./ProfileScreen";

export type AccountParamList = Record<
  "SignIn" | "Profile" | "Membership" | "Feedback" | "Privacy" | "Terms",
  undefined
>;

export const accountScreens = {
  SignIn: () => SignInScreen,
  Profile: () => ProfileScreen,
  Membership: () => MembershipScreen,
  Feedback: () => FeedbackScreen,
  Privacy: () => PrivacyScreen,
  Terms: () => TermsScreen,
};
