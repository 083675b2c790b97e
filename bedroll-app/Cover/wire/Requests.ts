import type { Cancel, Clock } from "../../Ports/Clock";
import { CoverError, Refusal } from "../CoverError";
import type { Command, Reply } from "../protocol";
import type { Outbox } from "./Outbox";
import { replyFits } from "./schemas";

const REPLY_MS = 3000;

/** How the motion rules steer a command. */
export interface Terms {
  /** Asked before every packet. */
  wanted?(isRetry: boolean): boolean;
  /** False takes the reply but keeps the command waiting. */
  settledBy?(reply: Reply): boolean;
  /** `settle` ends the command as a success, when a status frame has answered it. */
  onWritten?(settle: () => void): void;
}

interface Exchange {
  command: Command;
  terms: Terms;
  id?: number;
  stopTimer?: Cancel;
  resolve(reply: Reply): void;
  reject(error: unknown): void;
}

/** Numbers commands, matches replies to them and retries once. */
export class Requests {
  private lastId = 0;
  private closedBy: Error | null = null;
  private readonly unsettled = new Set<Exchange>();
  /** Oldest first. A settled command stays until its reply is in, so that reply can't answer another. */
  private readonly owedReply = new Set<Exchange>();

  constructor(
    private readonly outbox: Outbox,
    private readonly clock: Clock,
  ) {}

  send(command: Command, terms: Terms = {}): Promise<Reply> {
    return new Promise((resolve, reject) => {
      if (this.closedBy) return reject(this.closedBy);
      const exchange: Exchange = { command, terms, resolve, reject };
      this.unsettled.add(exchange);
      this.post(exchange, false);
    });
  }

  /** False if the reply names a command but lacks that command's fields. */
  receive(reply: Reply): boolean {
    const named = [...this.owedReply].filter(({ id }) => reply.id === undefined || reply.id === id);
    const exchange = named.find(({ command }) => replyFits(command, reply));
    if (!exchange) return reply.id === undefined || named.length === 0;

    this.owedReply.delete(exchange);
    if (!this.unsettled.has(exchange) || (exchange.terms.settledBy?.(reply) ?? true)) {
      this.settle(exchange, reply.ok ? reply : new Refusal(reply));
    }
    return true;
  }

  close(cause: Error): void {
    this.closedBy = cause;
    this.outbox.close();
    for (const exchange of [...this.unsettled, ...this.owedReply]) this.giveUp(exchange, cause);
  }

  private post(exchange: Exchange, isRetry: boolean): void {
    const { cmd, ...fields } = exchange.command;
    this.outbox.post({
      cmd,
      frame: () => ({ cmd, ...fields, id: (exchange.id ??= ++this.lastId) }),
      wanted: () => this.unsettled.has(exchange) && (exchange.terms.wanted?.(isRetry) ?? true),
      onLastPacket: () => {
        this.owedReply.add(exchange);
        exchange.terms.onWritten?.(() => this.settle(exchange, { ok: true }));
      },
      onEnd: (written) => {
        if (!written) return this.giveUp(exchange, new CoverError("cancelled"));
        if (!this.unsettled.has(exchange) && !this.owedReply.has(exchange)) return;
        exchange.stopTimer = this.clock.after(REPLY_MS, () => {
          if (!isRetry && this.unsettled.has(exchange)) this.post(exchange, true);
          else this.giveUp(exchange, new CoverError("noReply"));
        });
      },
    });
  }

  private giveUp(exchange: Exchange, error: Error): void {
    this.owedReply.delete(exchange);
    this.settle(exchange, error);
  }

  private settle(exchange: Exchange, outcome: Reply | Error): void {
    this.unsettled.delete(exchange);
    if (!this.owedReply.has(exchange)) exchange.stopTimer?.();
    if (outcome instanceof Error) exchange.reject(outcome);
    else exchange.resolve(outcome);
  }
}
