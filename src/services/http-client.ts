export interface HttpRequest {
  url: string;
  headers?: Record<string, string>;
  signal?: AbortSignal;
  /** Called each time a part of the response body arrives. */
  onProgress?: () => void;
}

export interface HttpResponse {
  status: number;
  getHeader: (name: string) => string | null;
  body: Uint8Array;
}

/** Resolves for every HTTP status. Rejects on a network failure, or when `signal` aborts. */
export interface HttpClient {
  getResource: (request: HttpRequest) => Promise<HttpResponse>;
  postJson: (request: HttpRequest & { body: unknown }) => Promise<HttpResponse>;
}
