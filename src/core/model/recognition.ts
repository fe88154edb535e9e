import type { Box, QuarterTurns, Size } from '../geometry';

export interface TextWord {
  text: string;
  box: Box;
}

/** One recognised line. `text` is its words joined by single spaces; empty if unreadable. */
export interface TextBlock {
  text: string;
  box: Box;
  words: TextWord[];
  /** Reading direction in degrees, clockwise from left-to-right, in [0, 360). */
  angle: number;
  /** 0–1. */
  confidence: number;
}

/** Everything the engines found on one upright page, with the page's size in pixels. */
export interface PageRecognition extends Size {
  /** In reading order. */
  textBlocks: TextBlock[];
  faces: Box[];
  barcodes: Box[];
}

/**
 * A normalized part of an image. An engine crops it, rotates the crop clockwise by `quarterTurns`,
 * and reports its results relative to that rotated crop.
 */
export interface ImageRegion extends Box {
  quarterTurns: QuarterTurns;
}

export interface OcrEngine {
  /** True if one call finds lines in every direction, so that rotated passes would add nothing. */
  readsAllDirections?: boolean;
  recognize(imagePath: string, region?: ImageRegion): Promise<TextBlock[]>;
}

export interface FaceDetector {
  detect(imagePath: string, region?: ImageRegion): Promise<Box[]>;
}

export interface BarcodeDetector {
  detect(imagePath: string, region?: ImageRegion): Promise<Box[]>;
}

export interface RecognitionEngines {
  ocrEngine: OcrEngine;
  faceDetector: FaceDetector;
  barcodeDetector: BarcodeDetector;
}
