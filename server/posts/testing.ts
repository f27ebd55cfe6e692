import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import type { Client } from '../testing/client';

export function publish(author: Client, fields: object = {}) {
  return author.call('POST /posts', { body: { kind: 'post', feed: 'social', text: 'Hello', ...fields } });
}

export function asForm(content: Uint8Array | string, fileName = 'photo.jpg', field = 'file') {
  const form = new FormData();
  form.set(field, new Blob([Buffer.from(content)]), fileName);
  return form;
}

export function blankImage(width = 64, height = 48, background = 'teal') {
  return sharp({ create: { width, height, channels: 3, background } });
}

/** Gives the address. */
export async function uploadImage(owner: Client): Promise<string> {
  return (await owner.call('POST /uploads', { body: asForm(await blankImage().jpeg().toBuffer()) })).url;
}

export function readFixture(name: string) {
  return readFileSync(new URL(`../uploads/fixtures/${name}`, import.meta.url));
}

export async function uploadClip(owner: Client): Promise<string> {
  return (await owner.call('POST /uploads', { body: asForm(readFixture('geotagged.webm')) })).url;
}
