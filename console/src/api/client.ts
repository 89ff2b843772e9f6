import {
  doneSchema,
  recordCopySchema,
  SENT_AT_HEADER,
  writeResultSchema,
  writeRoutes,
  type WriteBody,
} from '@toeboard/domain';
import type { CallOf, EndpointName } from '@toeboard/domain/admin';
import type { AxiosRequestConfig } from 'axios';
import { z } from 'zod';
import { endsSignIn } from './failure';
import { exchangeOf, send, type Exchange } from './http';
import { renewSignIn, sendSigned } from './session';

async function request<Reply>(exchange: Exchange<Reply>) {
  try {
    return await sendSigned(exchange);
  } catch (error) {
    if (!endsSignIn(error)) throw error;
    await renewSignIn();
    return sendSigned(exchange);
  }
}

export type Transfer = Pick<
  AxiosRequestConfig,
  'signal' | 'onUploadProgress' | 'onDownloadProgress'
>;

/** Calls any endpoint of the admin API by its name. */
export const call = <Name extends EndpointName>(
  name: Name,
  given: CallOf<Name, Blob>,
  transfer?: Transfer,
) => request({ ...exchangeOf(name, given), ...transfer });

/** A file that the server makes on request, which takes as long as it takes. */
export const fetchFile = (url: string, transfer: Transfer) =>
  request({ url, responseType: 'blob', timeout: 0, reply: z.instanceof(File), ...transfer });

// The rest are the phone's own routes.

export const sendWrite = <Type extends 'review' | 'defectEvent' | 'serviceReturn'>(
  type: Type,
  data: WriteBody<Type>,
) =>
  request({
    method: 'POST',
    url: writeRoutes[type].path,
    headers: { [SENT_AT_HEADER]: new Date().toISOString() },
    data,
    reply: writeResultSchema,
  });

export const fetchRevision = (recordId: string, revision: string) =>
  request({ url: `/records/${recordId}/revisions/${revision}`, reply: recordCopySchema });

export const askForResetLink = (data: { email: string }) =>
  send({ method: 'POST', url: '/auth/forgot', data, reply: doneSchema });

export const mediaUrl = (id: string) => `/media/${id}`;
