import { readFileSync } from 'node:fs';
import { env, InferenceSession, Tensor } from 'onnxruntime-web';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { FULL_FRAME } from '@/core/geometry';
import { drawPhoto } from '../../test/helpers/papers';
import { TEXT_MODEL_FILES } from './recognition';
import { simplifyModel } from './simplifyModel';

const LINE = { width: 192, height: 48, texts: [{ text: 'Invoice 44', x: 20, y: 34, size: 28 }] };
const [DETECTOR_FILE, RECOGNIZER_FILE] = TEXT_MODEL_FILES;

env.wasm.numThreads = 1;

async function runModel(model, height) {
  const photo = await drawPhoto(LINE, { corners: FULL_FRAME, size: { width: LINE.width, height } });
  const levels = await sharp(photo).grayscale().raw().toBuffer();
  const planes = Float32Array.from([...levels, ...levels, ...levels], (level) => level / 127.5 - 1);
  const session = await InferenceSession.create(model);
  const outputs = await session.run({ x: new Tensor(planes, [1, 3, height, LINE.width]) });
  return outputs[session.outputNames[0]].data;
}

it.each([
  [DETECTOR_FILE, 64],
  [RECOGNIZER_FILE, 48],
])('keeps the output of %s', async (filePath, height) => {
  const model = readFileSync(`node_modules/${filePath}`);

  const expected = await runModel(model, height);
  const actual = await runModel(simplifyModel(model), height);

  expect(expected.some((probability) => probability > 0.5)).toBe(true);
  expect(expected.every((value, index) => Math.abs(value - actual[index]) < 1e-3)).toBe(true);
});
