import { readFileSync } from 'node:fs';
import { interpret } from '@/domain/result-files/interpret';
import { NO_ANSWERS, planImport } from '@/domain/result-files/plan';
import { fileOf } from '@/platform/files/fake';
import { mergeResults } from '@/services/result-files/merge-results';
import { openResults } from '@/services/result-files/open-results';

export const fixture = (name) => new Uint8Array(readFileSync(`fixtures/results/${name}`));

/** What the preview shows after those answers. */
export async function previewResults(services, content, { order = null, ...answers } = {}) {
  const { sheet, device } = await openResults(services, fileOf(content, 'results.csv'));
  const reading = interpret(sheet, order);
  const plan = planImport(reading.matches, sheet.source, device, { ...NO_ANSWERS, ...answers });
  return { ...reading, sheet, plan };
}

export async function importResults(services, content, answers = {}) {
  const preview = await previewResults(services, content, answers);
  return { ...preview, report: await mergeResults(services, preview.sheet, preview.plan) };
}
