import { AppText } from "./AppText";
import { Button, type ButtonProps } from "./Button";
import { Column, Row } from "./Stack";

interface PageTitleProps {
  title: string;
  subtitle?: string;
  action?: ButtonProps;
}

/** The display title of a tab, with its lime pill action. */
export function PageTitle({ title, subtitle, action }: PageTitleProps) {
  return (
    <Column gap="xs">
      <Row wrap justify="space-between">
        <AppText role="heading" variant="display">
          {title}
        </AppText>
        {action && <Button shape="pill" {...action} />}
      </Row>
      {subtitle ? <AppText color="secondary">{subtitle}</AppText> : null}
    </Column>
  );
}
