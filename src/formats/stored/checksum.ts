/**
 * Fletcher's checksum over 32-bit words, which notices any one damaged word. A CRC takes a step for each byte,
 * and without a JIT that would cost more than all the rest of starting up.
 */
export function checksumOf(text: string): string {
  const bytes = new TextEncoder().encode(`${text}   `);
  const words = new Int32Array(bytes.buffer, bytes.byteOffset, bytes.length >> 2);
  let sum = bytes.length;
  let sumOfSums = 0;
  for (let index = 0, count = words.length; index < count; index++) {
    sum = (sum + (words[index] as number)) | 0;
    sumOfSums = (sumOfSums + sum) | 0;
  }
  return (sum >>> 0).toString(36) + (sumOfSums >>> 0).toString(36).padStart(7, '0');
}
