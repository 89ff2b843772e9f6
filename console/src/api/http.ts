import { REQUEST_TIMEOUT_MS } from '@toeboard/domain';
import {
  anyErrorBodySchema,
  endpoints,
  UPLOAD_TYPE,
  urlOf,
  type CallOf,
  type EndpointName,
  type ReplyOf,
} from '@toeboard/domain/admin';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { z } from 'zod';
import { i18n } from '../lib/i18n';
import { Failure } from './failure';

export interface Exchange<Reply> extends AxiosRequestConfig {
  reply: z.ZodType<Reply>;
}

export function exchangeOf<Name extends EndpointName>(
  name: Name,
  call?: CallOf<Name, Blob>,
): Exchange<ReplyOf<Name>> {
  return {
    method: endpoints[name].method,
    url: urlOf(name, call),
    data: call?.body,
    reply: endpoints[name].reply as z.ZodType as z.ZodType<ReplyOf<Name>>,
    ...(call?.body instanceof Blob && { headers: { 'content-type': UPLOAD_TYPE }, timeout: 0 }),
  };
}

/** Gives a download the server's name for it. Any other blob may be a refusal, so it is read. */
async function withBlobOpened(response: AxiosResponse<unknown>) {
  const { data, headers } = response;
  if (!(data instanceof Blob)) return response;
  const name = /filename="?([\w.-]+)/.exec(String(headers['content-disposition']))?.[1];
  const opened: unknown = name
    ? new File([data], name, { type: data.type })
    : await new Response(data).json().catch(() => null);
  return { ...response, data: opened };
}

/** Throws nothing but a `Failure`. */
export async function send<Reply>({ reply, ...config }: Exchange<Reply>): Promise<Reply> {
  const response = await axios
    .request<unknown>({
      timeout: REQUEST_TIMEOUT_MS,
      validateStatus: null,
      ...config,
      headers: { ...config.headers, 'accept-language': i18n.language },
    })
    .then(withBlobOpened)
    .catch(() => {
      throw new Failure('unreachable');
    });
  if (response.status >= 400) {
    const ours = anyErrorBodySchema.safeParse(response.data).data;
    if (ours) throw new Failure(ours.code, ours.message);
    throw new Failure(response.status === 413 ? 'request_too_large' : 'unavailable');
  }
  const parsed = reply.safeParse(response.data);
  if (!parsed.success) throw new Failure('unexpected');
  return parsed.data;
}
