import type {
  HeldReply,
  HeldReport,
  Login,
  LoginReply,
  Media,
  PullPage,
  PullQuery,
  RecordCopy,
  Resend,
  UploadReply,
  WriteBody,
  WriteResult,
  WriteType,
} from '@toeboard/domain';

export interface FileUpload {
  media: Pick<Media, 'id' | 'mime'>;
  ownerId: string;
  /** The file's name on this phone. */
  name: string;
}

export interface FileDownload {
  of: 'media' | 'document' | 'recordPdf' | 'defectPdf';
  id: string;
  name: string;
  signal?: AbortSignal;
  onProgress?(bytesWritten: number): void;
}

/** The server, as the phone sees it. Every call rejects with a `Failure`. */
export interface ApiClient {
  /** Resolves only if a Toeboard server that can take work answers. */
  ping(): Promise<void>;
  login(login: Login): Promise<LoginReply>;
  /** Resolves with a new access token. */
  refresh(refreshToken: string): Promise<string>;
  logout(refreshToken: string): Promise<void>;
  forgot(email: string): Promise<void>;

  pull(token: string, query: PullQuery): Promise<PullPage>;
  /** Resolves with one result for each body, in order. */
  send(token: string, type: WriteType, bodies: (WriteBody & Resend)[]): Promise<WriteResult[]>;
  upload(token: string, file: FileUpload): Promise<UploadReply>;
  /** The caller checks the bytes: a Wi-Fi portal's page also downloads. */
  download(token: string, file: FileDownload): Promise<void>;
  recordCopy(token: string, recordId: string, revision: string): Promise<RecordCopy>;
  reportHeld(token: string, report: HeldReport): Promise<HeldReply>;
}
