import { en as core } from './parts/core';
import { en as table } from './parts/table';
import { en as setup } from './parts/setup';
import { en as history } from './parts/history';
import { en as stats } from './parts/stats';
import { en as backup } from './parts/backup';
import { en as results } from './parts/results';
import { en as settings } from './parts/settings';

export const en = {
  ...core,
  ...table,
  ...setup,
  ...history,
  ...stats,
  ...backup,
  ...results,
  ...settings,
};

export type Translation = typeof en;
