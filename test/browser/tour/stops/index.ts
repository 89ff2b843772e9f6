import { clock } from './clock';
import { crew } from './crew';
import { defects } from './defects';
import { documents } from './documents';
import { forms } from './forms';
import { gettingIn } from './getting-in';
import { paperwork } from './paperwork';
import { plant } from './plant';
import { records } from './records';
import { trouble } from './trouble';

/** Every screen, sheet and dialog. Each tour begins on a new phone, with the demo data. */
export const tours = {
  gettingIn,
  trouble,
  clock,
  forms,
  plant,
  defects,
  crew,
  paperwork,
  records,
  documents,
};
