import type { ReactNode } from "react";
import { AppText } from "./AppText";
import { Column, Row } from "./Stack";

/** A section's title, with an optional control at the end of the line. */
export function SectionHeader({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <Row>
      <Column fill>
        <AppText role="heading" variant="subheading">
          {title}
        </AppText>
      </Column>
      {children}
    </Row>
  );
}
