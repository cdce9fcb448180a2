import {decodePDFRawStream, PDFDocument, PDFRawStream} from '@cantoo/pdf-lib';

/** The text that a PDF draws in standard fonts, one line for each text operator. */
export async function readPdfText(bytes: Uint8Array): Promise<string> {
  const {context} = await PDFDocument.load(bytes);
  const operators = context
    .enumerateIndirectObjects()
    .flatMap(([, object]) => (object instanceof PDFRawStream ? [decodePDFRawStream(object)] : []))
    .map(stream => Buffer.from(stream.decode()).toString('latin1'))
    .join('\n');
  return [...operators.matchAll(/<([0-9A-F]*)> Tj/g)]
    .map(([, hex = '']) => Buffer.from(hex, 'hex').toString('latin1'))
    .join('\n');
}
