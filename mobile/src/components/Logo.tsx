import { Image } from "expo-image";
import logoSource from "../../assets/splash-icon.png";

export function Logo({ size }: { size: number }) {
  return (
    <Image source={logoSource} alt="" accessibilityLabel="" style={{ width: size, height: size }} />
  );
}
