// Stands in for expo-file-system: files are kept in memory, and uploads really go to the server.
const contents = new Map();

const uriOf = (parts) => parts.map((part) => part.uri ?? part).join('/');

class Directory {
  constructor(...parts) {
    this.uri = uriOf(parts);
  }

  get inside() {
    return [...contents.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
  }

  get exists() {
    return this.inside.length > 0;
  }

  create() {}

  delete() {
    this.inside.forEach((uri) => contents.delete(uri));
  }
}

class File {
  constructor(...parts) {
    this.uri = uriOf(parts);
  }

  get exists() {
    return contents.has(this.uri);
  }

  async copy(target) {
    contents.set(target.uri, contents.get(this.uri));
  }

  delete() {
    contents.delete(this.uri);
  }

  async upload(url, { headers, fieldName, onProgress }) {
    const start = `--part\r\nContent-Disposition: form-data; name="${fieldName}"; filename="file"\r\n\r\n`;
    const body = Buffer.concat([Buffer.from(start), contents.get(this.uri), Buffer.from('\r\n--part--\r\n')]);
    onProgress({ bytesSent: body.length, totalBytes: body.length });
    const form = { 'Content-Type': 'multipart/form-data; boundary=part' };
    const response = await fetch(url, { method: 'POST', headers: { ...headers, ...form }, body });
    return { status: response.status, body: await response.text() };
  }
}

const Paths = { document: 'file:///documents', cache: 'file:///cache' };

module.exports = { contents, Directory, File, Paths, UploadType: { MULTIPART: 1 } };
