import { de as core } from './parts/core';
import { de as table } from './parts/table';
import { de as setup } from './parts/setup';
import { de as history } from './parts/history';
import { de as stats } from './parts/stats';
import { de as backup } from './parts/backup';
import { de as results } from './parts/results';
import { de as settings } from './parts/settings';
import type { Translation } from './en';

export const de: Translation = {
  ...core,
  ...table,
  ...setup,
  ...history,
  ...stats,
  ...backup,
  ...results,
  ...settings,
};
