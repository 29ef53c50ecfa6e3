import { createHash, hkdfSync, randomBytes } from "node:crypto";

import { compactDecrypt, CompactEncrypt } from "jose";

export function generateToken(): string {
  return randomBytes(32).toString("base64url");
}

export function hashToken(token: string): Buffer {
  return createHash("sha256").update(token).digest();
}

function deriveEncryptionKey(secret: string): Uint8Array {
  return new Uint8Array(hkdfSync("sha256", secret, "", "token-encryption", 32));
}

export function encryptToken(secret: string, token: string): Promise<string> {
  return new CompactEncrypt(new TextEncoder().encode(token))
    .setProtectedHeader({ alg: "dir", enc: "A256GCM" })
    .encrypt(deriveEncryptionKey(secret));
}

export async function decryptToken(secret: string, encryptedToken: string): Promise<string> {
  const { plaintext } = await compactDecrypt(encryptedToken, deriveEncryptionKey(secret));
  return new TextDecoder().decode(plaintext);
}
