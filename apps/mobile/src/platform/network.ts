export interface HttpRequest {
  url: string;
  headers: Record<string, string>;
  /** Cancels the request. The caller owns the timeout. */
  signal: AbortSignal;
  /** `bufferedByteCount` is how much of the request may still wait in the system's send buffer. */
  onProgress(bufferedByteCount?: number): void;
}

export interface JsonRequest extends HttpRequest {
  method: 'GET' | 'POST' | 'PUT';
  body?: string;
}

/** A multipart POST with one JPEG part named `file`, after the text `fields`. */
export interface UploadRequest extends HttpRequest {
  fileUri: string;
  fields: Record<string, string>;
}

export interface HttpResponse {
  status: number;
  body: string;
}

export interface DownloadResponse {
  status: number;
  /** The response body as a temporary file, or `null` unless `status` is 200. */
  temporaryUri: string | null;
  contentType: string | null;
}

/** Each method resolves for any HTTP status, and rejects on a network error or cancellation. */
export interface HttpTransport {
  sendRequest(request: JsonRequest): Promise<HttpResponse>;
  uploadFile(request: UploadRequest): Promise<HttpResponse>;
  downloadFile(request: HttpRequest): Promise<DownloadResponse>;
}
