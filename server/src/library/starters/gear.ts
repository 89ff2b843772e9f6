import { check, choice, CRITICAL, section, vital, when, type StarterPlan } from '../questions';
import { examined, verdict } from './plant';

const TIMING =
  'Usually before each use. It does not replace the periodic examination by a competent person. You choose how long a check lasts.';

const outcome = verdict('Is it labelled, and put where nobody can use it?');

export const harness: StarterPlan = {
  key: 'harness',
  kind: 'assetCheck',
  title: 'Harness pre-use check',
  assetType: 'Harness',
  summary: 'Webbing, stitching and buckles, and the lanyard or block that goes with it.',
  timing: TIMING,
  review: 'Add the maker’s service life and rejection rules for the equipment that you issue.',
  fields: [
    ...section(
      'History',
      vital('label', 'Can you read its label, and is it within its service life?'),
      examined,
      vital('noFall', 'Is it free of any sign that it has held a fall?', {
        guidance:
          'Look for a pulled fall indicator or a stretched ring. After a fall it is never used again.',
      }),
    ),
    ...section(
      'Harness',
      vital('webbing', 'Is all the webbing sound?', {
        guidance:
          'In good light, run each strap through bare hands. Reject any cut, fraying, burn, chemical stain, or hard or faded patch.',
      }),
      vital('stitching', 'Is all the stitching whole?'),
      vital('rings', 'Are the rings free of cracks, bends and rust?'),
      vital('buckles', 'Do the buckles lock, and the adjusters hold?'),
      check('clean', 'Is it clean and dry?'),
    ),
    ...section(
      'Connection',
      choice('connection', 'What will you clip on with?', {
        options: ['Restraint lanyard', 'Energy-absorbing lanyard', 'Retractable block'],
      }),
      vital('line', 'Is the line free of cuts, knots and kinks?'),
      vital('hooks', 'Does every hook close and lock?'),
      when(
        'connection',
        ['Energy-absorbing lanyard'],
        vital('absorber', 'Is the absorber pack closed and undamaged?'),
      ),
      when(
        'connection',
        ['Retractable block'],
        vital('block', 'Does it lock on a sharp tug, and wind back in?'),
      ),
      when(
        'connection',
        ['Energy-absorbing lanyard', 'Retractable block'],
        check('rescue', 'Is there room below to stop a fall, and a rescue plan?', {
          guidance: 'If not, do not start. The maker’s instructions give the clearance.',
        }),
      ),
    ),
    ...outcome,
  ],
};

export const liftingAccessory: StarterPlan = {
  key: 'lifting-accessory',
  kind: 'assetCheck',
  title: 'Lifting accessory pre-use check',
  assetType: 'Lifting accessory',
  summary: 'Chains, slings, shackles and beams. It asks only what fits the type.',
  timing: TIMING,
  review: 'Add your colour code, if you use one, and the makers’ limits for wear.',
  fields: [
    ...section(
      'Markings',
      choice('type', 'Type', {
        options: [
          'Chain sling',
          'Wire rope sling',
          'Textile sling',
          'Shackle or eyebolt',
          'Beam, clamp or grab',
        ],
      }),
      vital('marked', 'Can you read its number and its working load limit?', {
        guidance:
          'The limit falls when legs are spread or a sling is choked. Follow the lift plan.',
      }),
      examined,
    ),
    ...section(
      'Condition',
      when(
        'type',
        ['Chain sling'],
        vital('chain', 'Is every link free of stretch, bends, nicks and wear?', {
          guidance: 'Lay it out straight. The legs should match, and each link should move freely.',
        }),
      ),
      when(
        'type',
        ['Wire rope sling'],
        vital('rope', 'Is the rope free of broken wires, kinks, crushing and rust?'),
        vital('ferrules', 'Are the eyes and ferrules sound?'),
      ),
      when(
        'type',
        ['Textile sling'],
        vital('textile', 'Is it free of cuts, fraying and knots, with no core showing?'),
        vital('stitching', 'Are the stitching and eyes whole?'),
      ),
      when(
        'type',
        ['Shackle or eyebolt'],
        vital('body', 'Is the body free of cracks, spreading and wear?'),
        vital('thread', 'Is the pin or thread its own, and does it seat fully?'),
      ),
      when(
        'type',
        ['Beam, clamp or grab'],
        vital('frame', 'Are the frame, welds and lifting eyes sound?'),
        check('jaws', 'Do the jaws grip, and the locks hold?', CRITICAL),
      ),
      check('hooks', 'Are hooks and rings in shape, with catches that close?', CRITICAL),
      vital('unaltered', 'Is it free of heat or chemical damage, and of home-made repairs?'),
    ),
    ...outcome,
  ],
};
