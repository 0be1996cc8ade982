/** AES-GCM as the phones' modules lay it out: a 12-byte nonce, the ciphertext, and a 16-byte tag. */
import { createCipheriv, createDecipheriv, randomBytes, randomUUID } from 'node:crypto';

const bufferOf = (input) => (typeof input === 'string' ? Buffer.from(input, 'base64') : Buffer.from(input));

class EncryptionKey {
  constructor(secret) {
    this.secret = secret;
  }
  static generate = async () => new EncryptionKey(randomBytes(32));
  static import = async (text, encoding) => new EncryptionKey(Buffer.from(text, encoding));
  encoded = async (encoding) => this.secret.toString(encoding);
}

class SealedData {
  constructor(content) {
    this.content = content;
  }
  static fromCombined = (combined) => new SealedData(bufferOf(combined));
  combined = async () => new Uint8Array(this.content);
}

export const ExpoCrypto = { randomUUID };

export const ExpoCryptoAES = {
  EncryptionKey,
  SealedData,
  async encryptAsync(plaintext, key, { additionalData = '' }) {
    const nonce = randomBytes(12);
    const cipher = createCipheriv('aes-256-gcm', key.secret, nonce).setAAD(bufferOf(additionalData));
    const ciphertext = Buffer.concat([cipher.update(bufferOf(plaintext)), cipher.final()]);
    return new SealedData(Buffer.concat([nonce, ciphertext, cipher.getAuthTag()]));
  },
  async decryptAsync({ content }, key, { additionalData = '' }) {
    const cipher = createDecipheriv('aes-256-gcm', key.secret, content.subarray(0, 12));
    cipher.setAAD(bufferOf(additionalData)).setAuthTag(content.subarray(-16));
    return new Uint8Array(Buffer.concat([cipher.update(content.subarray(12, -16)), cipher.final()]));
  },
};
