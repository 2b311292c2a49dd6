export interface LinkHandlers {
  onFrame(json: string): void;
  onClose(code: number): void;
}

export interface Link {
  send(json: string): void;
  close(): void;
}

/** Opens one link to the server. The socket layer decides when, and what to do when it drops. */
export type Transport = (token: string, handlers: LinkHandlers) => Link;
