import {
  doneSchema,
  errorBodySchema,
  healthSchema,
  heldReplySchema,
  loginReplySchema,
  pickLocale,
  pullPageSchema,
  recordCopySchema,
  refreshReplySchema,
  SENT_AT_HEADER,
  uploadReplySchema,
  writeResultsSchema,
  writeRoutes,
} from '@toeboard/domain';
import { create, type AxiosRequestConfig, type CreateAxiosDefaults } from 'axios';
import type { ZodType } from 'zod';
import type { Device } from '~/device/types';
import type { ApiClient } from './client';
import { bufferDrainMs, withDeadline } from './deadline';
import { failAs, Failure, type FailureCode } from './failure';

interface Call extends Pick<AxiosRequestConfig<unknown>, 'data' | 'params'> {
  token?: string;
  /** A file or a lone item cannot be split, so it may take as long as it keeps moving. */
  whileMoving?: boolean;
}

const downloadPaths = {
  media: (id: string) => `/media/${id}`,
  document: (id: string) => `/documents/${id}/file`,
  recordPdf: (id: string) => `/records/${id}/pdf`,
  defectPdf: (id: string) => `/defects/${id}/pdf`,
};

// Without one of our codes, a status says little: any proxy or Wi-Fi portal can send one.
const foreignFailure = (status: number): FailureCode =>
  status >= 500 && status <= 504 ? 'unavailable' : 'unexpected_reply';

export interface ClientOptions extends Pick<CreateAxiosDefaults, 'adapter'> {
  /** The BCP 47 tag that the person reads the app in. */
  language?(this: void): string;
}

export function createHttpClient(
  serverUrl: string,
  { files, time }: Pick<Device, 'files' | 'time'>,
  { language, ...transport }: ClientOptions = {},
): ApiClient {
  const http = create({ ...transport, baseURL: serverUrl, validateStatus: null });
  const headersFor = (token: string | undefined) => ({
    ...(token && { Authorization: `Bearer ${token}` }),
    ...(language && { 'Accept-Language': language() }),
  });
  const withLanguage = (body: object) => ({
    ...body,
    language: language && pickLocale([language()]).language,
  });

  async function call<T>(
    url: string,
    reply: ZodType<T>,
    { token, whileMoving, ...request }: Call = {},
  ): Promise<T> {
    const response = await withDeadline(time, ({ signal, extend }) =>
      http.request<unknown>({
        ...request,
        url,
        signal,
        method: request.data ? 'POST' : 'GET',
        headers: {
          ...headersFor(token),
          [SENT_AT_HEADER]: new Date(time.now()).toISOString(),
        },
        ...(whileMoving && {
          onUploadProgress: ({ loaded }) => extend(bufferDrainMs(loaded)),
          onDownloadProgress: () => extend(),
        }),
      }),
    ).catch(() => {
      // axios's error holds the request, password and all, so it is not kept as the cause.
      throw new Failure('unreachable');
    });
    const expected = response.status < 300 ? reply.safeParse(response.data) : null;
    if (expected?.success) return expected.data;
    const refusal = errorBodySchema.safeParse(response.data).data;
    throw new Failure(refusal?.code ?? foreignFailure(response.status), {
      handover: refusal?.handover,
      cause: expected?.error ?? refusal?.message,
    });
  }

  return {
    async ping() {
      await call('/health/ready', healthSchema);
    },
    login: (login) => call('/auth/login', loginReplySchema, { data: withLanguage(login) }),
    async refresh(refreshToken) {
      const data = withLanguage({ refreshToken });
      return (await call('/auth/refresh', refreshReplySchema, { data })).accessToken;
    },
    async logout(refreshToken) {
      await call('/auth/logout', doneSchema, { data: { refreshToken } });
    },
    async forgot(email) {
      await call('/auth/forgot', doneSchema, { data: { email } });
    },
    pull: (token, params) =>
      call('/sync/pull', pullPageSchema, { token, params, whileMoving: params.limit === 1 }),
    send: (token, type, data) =>
      call(writeRoutes[type].path, writeResultsSchema.length(data.length), {
        token,
        data,
        whileMoving: data.length === 1,
      }),
    async upload(token, { media, ownerId, name }) {
      // Android reports a missing file as a network failure.
      if ((await files.size(name)) === null) throw new Failure('file_missing');
      const data = new FormData();
      data.append('id', media.id);
      data.append('ownerId', ownerId);
      await files.appendToForm(data, 'file', name, media.mime);
      return call('/media', uploadReplySchema, { token, data, whileMoving: true });
    },
    async download(token, file) {
      if (file.signal?.aborted) throw new Failure('unreachable');
      const path = downloadPaths[file.of](file.id);
      const status = await withDeadline(time, ({ signal, extend, abort }) => {
        file.signal?.addEventListener('abort', abort);
        return files.download({
          url: serverUrl + path,
          headers: headersFor(token),
          name: file.name,
          signal,
          onProgress(bytes) {
            extend();
            file.onProgress?.(bytes);
          },
        });
      }).catch(failAs('unreachable'));
      if (status === 200) return;
      // A phone's downloader gives no error body. Neither guess can end a sign-in or refuse work.
      if (status === 401) throw new Failure('token_expired');
      if (status === 404) throw new Failure(file.of === 'media' ? 'not_uploaded' : 'not_found');
      throw new Failure(foreignFailure(status));
    },
    recordCopy: (token, recordId, revision) =>
      call(`/records/${recordId}/revisions/${revision}`, recordCopySchema, { token }),
    reportHeld: (token, data) =>
      call('/sync/held', heldReplySchema, { token, data, whileMoving: true }),
  };
}
