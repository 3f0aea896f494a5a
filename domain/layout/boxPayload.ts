type BoxPayload = { farmId: string; qrToken: string };

const PAYLOAD_PATTERN = /^crabbox:([0-9a-fA-F-]{36}):([\w-]{16})$/;

/** Returns the text of a box's QR label. */
export function buildBoxPayload(farmId: string, qrToken: string): string {
  return `crabbox:${farmId}:${qrToken}`;
}

export function parseBoxPayload(text: string): BoxPayload | undefined {
  const [, farmId, qrToken] = PAYLOAD_PATTERN.exec(text.trim()) ?? [];
  return farmId && qrToken ? { farmId: farmId.toLowerCase(), qrToken } : undefined;
}
