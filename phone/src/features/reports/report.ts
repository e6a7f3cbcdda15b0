import type { Sharing } from '../../device/device';
import { fileNameOf } from '../printing/file-name';

export interface Report {
  title: string;
  format: 'csv' | 'pdf';
  /** A PDF's is HTML. */
  content: string;
}

export function shareReport(sharing: Sharing, { title, format, content }: Report): Promise<void> {
  const fileName = `${fileNameOf(title)}.${format}`;
  if (format === 'pdf') return sharing.sharePdf(fileName, content);
  return sharing.shareFile(fileName, (append) => Promise.resolve(content).then(append));
}
