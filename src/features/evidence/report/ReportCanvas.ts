import {
  type Color,
  LineCapStyle,
  LineJoinStyle,
  PageSizes,
  type PDFDocument,
  type PDFFont,
  type PDFPage,
  rgb,
  setLineJoin,
  StandardFonts,
} from '@cantoo/pdf-lib';

const COLORS = {
  text: rgb(0.055, 0.078, 0.106),
  secondary: rgb(0.32, 0.376, 0.443),
  rule: rgb(0.84, 0.86, 0.89),
  panel: rgb(0.953, 0.961, 0.973),
  accent: rgb(0.09, 0.388, 0.863),
  event: rgb(0.85, 0.47, 0),
  paper: rgb(1, 1, 1),
} satisfies Record<string, Color>;

type ColorName = keyof typeof COLORS;
type FontName = 'regular' | 'bold' | 'monospace';

/** In points from the page's top left corner. */
export interface Point {
  x: number;
  y: number;
}

export interface Box extends Point {
  width: number;
  height: number;
}

interface TextStyle {
  size: number;
  font?: FontName;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Longer text is set smaller to fit. */
  maxWidth?: number;
}

const ALIGNMENT_FACTORS = {left: 0, center: 0.5, right: 1};

/** One A4 page, drawn with y growing downward. */
export class ReportCanvas {
  private readonly page: PDFPage;
  private readonly fonts: Record<FontName, PDFFont>;
  private readonly codePoints: Set<number>;

  constructor(document: PDFDocument) {
    this.page = document.addPage(PageSizes.A4);
    // A mitred corner would draw a sharp peak higher than its value.
    this.page.pushOperators(setLineJoin(LineJoinStyle.Round));
    this.fonts = {
      regular: document.embedStandardFont(StandardFonts.Helvetica),
      bold: document.embedStandardFont(StandardFonts.HelveticaBold),
      monospace: document.embedStandardFont(StandardFonts.Courier),
    };
    this.codePoints = new Set(this.fonts.regular.getCharacterSet());
  }

  /** `y` is the baseline. */
  drawText(text: string, {x, y}: Point, style: TextStyle): void {
    const {color = 'text', align = 'left', maxWidth = Infinity} = style;
    const font = this.fonts[style.font ?? 'regular'];
    const encodableText = this.toEncodableText(text);
    const unitWidth = font.widthOfTextAtSize(encodableText, 1);
    const size = Math.min(style.size, maxWidth / unitWidth);
    this.page.drawText(encodableText, {
      x: x - unitWidth * size * ALIGNMENT_FACTORS[align],
      y: this.page.getHeight() - y,
      size,
      font,
      color: COLORS[color],
    });
  }

  /** Wraps `text` at `width`. `y` is the first baseline. */
  drawParagraph(text: string, {x, y}: Point, width: number, size: number): void {
    this.page.drawText(this.toEncodableText(text), {
      x,
      y: this.page.getHeight() - y,
      size,
      font: this.fonts.regular,
      color: COLORS.secondary,
      maxWidth: width,
      lineHeight: size * 1.35,
    });
  }

  drawLine(points: readonly Point[], color: ColorName, width: number, isDashed = false): void {
    const path = points.map(
      ({x, y}, index) => `${index === 0 ? 'M' : 'L'}${x.toFixed(2)} ${y.toFixed(2)}`,
    );
    this.page.drawSvgPath(path.join(' '), {
      x: 0,
      y: this.page.getHeight(),
      borderColor: COLORS[color],
      borderWidth: width,
      borderLineCap: LineCapStyle.Round,
      borderDashArray: isDashed ? [2, 3] : [],
    });
  }

  drawRule({x, y}: Point, width: number, color: ColorName = 'rule'): void {
    this.drawLine(
      [
        {x, y},
        {x: x + width, y},
      ],
      color,
      0.5,
    );
  }

  fillBox({x, y, width, height}: Box, color: ColorName): void {
    const bottom = this.page.getHeight() - y - height;
    this.page.drawRectangle({x, y: bottom, width, height, color: COLORS[color]});
  }

  drawDot({x, y}: Point, radius: number, color: ColorName): void {
    this.page.drawCircle({
      x,
      y: this.page.getHeight() - y,
      size: radius,
      color: COLORS[color],
      borderColor: COLORS.paper,
      borderWidth: 1.2,
    });
  }

  /**
   * The standard PDF fonts have every Portuguese and English letter. Any other character, as in a
   * foreign city's name or the narrow space in a formatted time, becomes its plain equivalent.
   */
  private toEncodableText(text: string): string {
    const isEncodable = (character: string): boolean =>
      this.codePoints.has(character.codePointAt(0) ?? 0);
    const toPlainText = (character: string): string =>
      [...character.normalize('NFKD')].filter(isEncodable).join('') || '?';
    return [...text.replaceAll('−', '-')]
      .map(character => (isEncodable(character) ? character : toPlainText(character)))
      .join('');
  }
}
