import { sanitizeFileName } from '@/services/device/sanitizeFileName';

export function downloadFile(content: Blob, fileName: string) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(content);
  link.download = sanitizeFileName(fileName);
  link.click();
  URL.revokeObjectURL(link.href);
}
