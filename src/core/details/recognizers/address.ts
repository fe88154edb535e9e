import { findAddresses } from '../address/findAddresses';
import type { Recognizer } from '../types';

export const addressRecognizer: Recognizer = { category: 'address', findSpans: findAddresses };
