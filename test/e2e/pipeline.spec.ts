import { spawnSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from '@playwright/test';
import { getBoxCenter } from '@/core/geometry';
import { PROJECT_ROOT } from '../../scripts/webAssets/paths';
import { BUSINESS_CARD, drawPhoto } from '../helpers/papers';
import { createColorReader, drawMarkers } from '../helpers/photoFiles';

/** Runs `npm run pipeline` with relative paths, from a directory that holds `files`. */
function runPipelineCommand(options: string[], files: Record<string, Buffer | string>) {
  const cwd = test.info().outputPath();
  mkdirSync(cwd, { recursive: true });
  for (const [name, content] of Object.entries(files)) writeFileSync(path.join(cwd, name), content);
  const npmArguments = ['--prefix', PROJECT_ROOT, 'run', 'pipeline', '--', '--out', 'out'];
  const { status, stderr } = spawnSync(
    'npm',
    [...npmArguments, ...options, ...Object.keys(files)],
    { cwd, encoding: 'utf8' },
  );
  return {
    status,
    stderr,
    listOutputs: () => readdirSync(path.join(cwd, 'out')),
    readOutput: (name: string) => readFileSync(path.join(cwd, 'out', name)),
  };
}

test('the pipeline reads and redacts a business card', async () => {
  const { status, stderr, readOutput } = runPipelineCommand(['--mode', 'card'], {
    'card.jpg': await drawPhoto(BUSINESS_CARD),
  });

  expect(status, stderr).toBe(0);
  const { card, detections } = JSON.parse(readOutput('card.json'));
  expect(card.email).toContain('@');
  const { box } = detections.find(({ category }) => category === 'email');
  const readColor = await createColorReader(readOutput('card.redacted.jpg'));
  expect(readColor(...getBoxCenter(box))).toEqual([0, 0, 0]);
});

test('the pipeline continues after an invalid file', async () => {
  const { status, listOutputs } = runPipelineCommand(['--mode', 'document', '--no-text'], {
    'empty.jpg': '',
    'photo.jpg': await drawMarkers().jpeg().toBuffer(),
  });

  expect(status).toBe(1);
  expect(listOutputs()).toEqual(['photo.json', 'photo.page.jpg', 'photo.redacted.jpg']);
});

test('the pipeline writes the spans of each text row', () => {
  const { readOutput } = runPipelineCommand(['--mode', 'document'], {
    'rows.jsonl': '{"text":"Mail ada@example.org"}\n{"text":"Hello"}\n',
  });

  expect(String(readOutput('rows.jsonl')).trim().split('\n').map(JSON.parse)).toEqual([
    { spans: [{ category: 'email', start: 5, end: 20 }] },
    { spans: [] },
  ]);
});
