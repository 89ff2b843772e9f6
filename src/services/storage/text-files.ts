import type { Files } from '~/device/types';

export const readText = async (files: Files, name: string) =>
  new TextDecoder().decode(await files.read(name));

export const writeText = (files: Files, name: string, text: string) =>
  files.write(name, new TextEncoder().encode(text));
