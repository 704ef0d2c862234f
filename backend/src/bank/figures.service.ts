import { Injectable } from "@nestjs/common";
import { eq } from "drizzle-orm";
import { ApiError } from "../common/api-error";
import { DatabaseService } from "../database/database.service";
import { bankFigures } from "./bank.schema";

export type Figure = typeof bankFigures.$inferSelect;

@Injectable()
export class FiguresService {
  constructor(private readonly database: DatabaseService) {}

  async getFigure(id: string): Promise<Figure> {
    const [figure] = await this.database.db
      .select()
      .from(bankFigures)
      .where(eq(bankFigures.id, id));
    if (!figure) throw new ApiError("NOT_FOUND", "No figure has this id.");
    return figure;
  }

  /** Stores `figure` unless it exists, and returns the path that serves it. */
  async saveFigure(figure: Figure): Promise<string> {
    await this.database.db.insert(bankFigures).values(figure).onConflictDoNothing();
    return `/figures/${figure.id}`;
  }
}
