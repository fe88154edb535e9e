import type { Box, Size } from '../geometry';

export interface TextWord {
  text: string;
  box: Box;
}

/** One recognised line. `text` is its words joined by single spaces. */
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

export interface OcrEngine {
  recognize(imagePath: string): Promise<TextBlock[]>;
}

export interface FaceDetector {
  detect(imagePath: string): Promise<Box[]>;
}

export interface BarcodeDetector {
  detect(imagePath: string): Promise<Box[]>;
}

export interface RecognitionEngines {
  ocrEngine: OcrEngine;
  faceDetector: FaceDetector;
  barcodeDetector: BarcodeDetector;
}
