import { Access } from "@dogear/backend/common/caller";
import { Controller, Get } from "@nestjs/common";
import { text } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";
import { listenOnLoopback } from "../listen-on-loopback";

/** An SMTP server on loopback that keeps messages instead of relaying them. */
export class MailCatcher {
  /** The raw source of each message. */
  readonly messages: string[] = [];
  private refusedText: string | null = null;

  private readonly server = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onData: (stream, _session, callback) => {
      text(stream)
        .then((source) => this.receiveMessage(source))
        .then(() => callback(), callback);
    },
  });

  /** Returns the server's URL. */
  async startServer(): Promise<string> {
    return `smtp://${await listenOnLoopback(this.server)}`;
  }

  stopServer(): Promise<void> {
    return new Promise((resolve) => this.server.close(resolve));
  }

  /** Refuses the next message that contains `refusedText`. */
  refuseNextMessage(refusedText: string): void {
    this.refusedText = refusedText;
  }

  private receiveMessage(source: string): void {
    if (this.refusedText && source.includes(this.refusedText)) {
      this.refusedText = null;
      throw new Error("The mailbox is temporarily unavailable.");
    }
    this.messages.push(source);
  }
}

@Controller("dev/mail")
export class DevMailController {
  constructor(private readonly mailCatcher: MailCatcher) {}

  @Get()
  @Access("public")
  listMessages(): { messages: string[] } {
    return { messages: this.mailCatcher.messages };
  }
}
