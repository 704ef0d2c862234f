import type { IdentityProvider, SignInResponse } from "@dogear/contract";
import { useMutation } from "@tanstack/react-query";
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from "expo-apple-authentication";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";
import { Button } from "../../components/Button";
import { InlineError } from "../../components/ErrorState";
import { useScope } from "../../offline/react/useSession";
import { signInWithProvider } from "../../services/accounts/sign-in-with-provider";
import { useAppServices } from "../../services/app-services";
import { radii, useTheme } from "../../theme";

interface ProviderButtonsProps {
  providers: IdentityProvider[];
  onVerified: (response: SignInResponse) => Promise<void>;
}

function SystemAppleButton({ onPress }: { onPress: () => void }) {
  const { isDark } = useTheme();
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={
        isDark ? AppleAuthenticationButtonStyle.WHITE : AppleAuthenticationButtonStyle.BLACK
      }
      cornerRadius={radii.control}
      onPress={onPress}
      style={styles.appleButton}
    />
  );
}

export function ProviderButtons({ providers, onVerified }: ProviderButtonsProps) {
  const { t } = useTranslation("signIn");
  const { api } = useScope();
  const { identity } = useAppServices();
  const signIn = useMutation({
    mutationFn: async (provider: IdentityProvider) => {
      const response = await signInWithProvider(api, identity, provider);
      if (response) await onVerified(response);
    },
  });
  const startSignIn = (provider: IdentityProvider) => {
    if (!signIn.isPending) signIn.mutate(provider);
  };
  return (
    <>
      {signIn.isError && <InlineError error={signIn.error} />}
      {providers.map((provider) =>
        provider === "apple" && Platform.OS === "ios" ? (
          <SystemAppleButton key={provider} onPress={() => startSignIn(provider)} />
        ) : (
          <Button
            key={provider}
            variant="outlined"
            label={t(`provider.${provider}`)}
            isLoading={signIn.isPending && signIn.variables === provider}
            onPress={() => startSignIn(provider)}
          />
        ),
      )}
    </>
  );
}

const styles = StyleSheet.create({ appleButton: { height: 52 } });
