import type { Template } from '../generator/template';
import * as grade1 from './grade-1/index';
import * as grade2 from './grade-2/index';
import * as grade3 from './grade-3/index';
import * as grade4 from './grade-4/index';
import * as grade5 from './grade-5/index';
import * as grade6 from './grade-6/index';
import * as grade7 from './grade-7/index';
import * as grade8 from './grade-8/index';
import * as grade9 from './grade-9/index';
import * as grade10 from './grade-10/index';
import * as science from './science/index';

const FOLDERS: Record<string, Template>[] = [
  grade1,
  grade2,
  grade3,
  grade4,
  grade5,
  grade6,
  grade7,
  grade8,
  grade9,
  grade10,
  science,
];

export const TEMPLATES: readonly Template[] = FOLDERS.flatMap((folder) => Object.values(folder));
