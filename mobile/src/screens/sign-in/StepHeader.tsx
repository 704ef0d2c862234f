import { AppText } from "../../components/AppText";
import { type IconComponent, IconTile } from "../../components/Icon";
import { Logo } from "../../components/Logo";
import { Column } from "../../components/Stack";

const ICON_SIZE = 64;

interface StepHeaderProps {
  /** Defaults to the logo. */
  icon?: IconComponent;
  title: string;
  subtitle: string;
}

export function StepHeader({ icon, title, subtitle }: StepHeaderProps) {
  return (
    <Column align="center">
      {icon ? <IconTile icon={icon} size={ICON_SIZE} /> : <Logo size={ICON_SIZE} />}
      <Column gap="sm">
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        <AppText color="secondary" align="center">
          {subtitle}
        </AppText>
      </Column>
    </Column>
  );
}
