/** Calls the API at `url`. A FormData body goes as multipart, and any other as JSON. */
export function createClient(url: string, token?: string, extraHeaders = {}) {
  async function call(method: string, path: string, body?: unknown) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(url + path, {
      method: method.toUpperCase(),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...extraHeaders,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const { status, headers } = response;
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJsonReply = headers.get('content-type')?.includes('json');
    return { status, headers, body: isJsonReply ? JSON.parse(bytes.toString()) : bytes };
  }
  return {
    call,
    get: (path: string) => call('get', path),
    post: (path: string, body?: unknown) => call('post', path, body),
    put: (path: string, body?: unknown) => call('put', path, body),
    delete: (path: string, body?: unknown) => call('delete', path, body),
  };
}

export type Client = ReturnType<typeof createClient>;

export function photoForm(photos: Buffer[], fields: Record<string, string> = {}): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  for (const photo of photos) {
    form.append('photos', new Blob([photo], { type: 'image/jpeg' }), 'photo.jpg');
  }
  return form;
}
