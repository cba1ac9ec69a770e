import type { Font } from 'fontkit';

// What pdfkit has gained since its type definitions were written.
declare global {
  namespace PDFKit.Mixins {
    interface PDFFont {
      font(font: Font, size: number): this;
    }
    interface TextOptions {
      horizontalScaling?: number;
    }
  }
}
