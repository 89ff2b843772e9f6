import { check, fact, OPTIONAL, section, text, when, type StarterPlan } from '../questions';

export const siteInduction: StarterPlan = {
  key: 'induction',
  kind: 'briefing',
  induction: true,
  title: 'Site induction',
  summary: 'What everyone must know before they first go on site.',
  timing:
    'Before anyone starts, and again when the site changes. Allow 20 minutes and a walk round.',
  review:
    'Write in your own rules, working hours and contacts. The presenter records the assembly point, first aiders and hazards of the day.',
  content: `Welcome. No job here is so urgent that it cannot be done safely. If you think something is unsafe, stop and tell your supervisor. You will not be in trouble for it.

Coming and going:
- Clock or sign in when you arrive, and out when you leave. In a fire, that is how we know who to look for.
- Shut the gate behind you. Visitors stay with their host.

In an emergency:
- If you find a fire, raise the alarm first.
- When you hear the alarm, switch off, leave by the nearest safe route and go to the assembly point. Stay there until you are released.
- If someone is hurt, check that it is safe to go near, then call a first aider. If it looks serious, call the emergency services at once and send someone to the gate.

Moving around:
- Keep to the walkways. Never go near a machine until the driver has seen you and stopped.
- Stay out from under loads, and never cross a barrier.
- Stand somewhere safe to use your phone. No earphones.

Before you start a job:
- Have its risk assessment and method explained to you. If the job changes, stop and ask.
- Get a permit before you dig, do hot work, enter a confined space or work on services.
- Use only the plant and tools that you are trained and authorised for, and check them first.
- Never alter a scaffold, or move a guardrail or a hole cover.

Looking after yourself:
- Wear a hard hat, safety boots and high-visibility clothing, and whatever else your task calls for.
- If you find something that could be asbestos, leave it, keep others away and report it.
- Nobody works under the influence of drink or drugs. Smoke or vape only in the marked area.
- Tell your supervisor in private about any illness, medicine or worry that could affect your safety.

Looking after the site:
- Clear up as you go. Keep stairs and exits free.
- Nothing goes down a drain. Contain a spill if you safely can, and report it.
- Report every injury, near miss and defect on the day.

Now show them:
1. The sound of the alarm, the ways out and the assembly point.
2. The site manager, the first aiders and the first aid kit.
3. The toilets, drinking water and rest area.
4. The traffic routes, and today’s main hazards.

Ask each person:
1. Where do you go when the alarm sounds?
2. Who do you tell if something is unsafe?`,
  fields: [
    ...section(
      'This site',
      text('assemblyPoint', 'Assembly point'),
      text('firstAiders', 'First aiders'),
      text('hazards', 'Main hazards on site now'),
    ),
    ...section(
      'Before they sign',
      check('cards', 'Have you seen the training cards that their work needs?', { weight: 0 }),
      check('understood', 'Could everyone answer your questions?', {
        weight: 0,
        guidance: 'A nod is not enough. Use an interpreter if you need one.',
      }),
      fact('supervision', 'Does anyone need closer supervision?', {
        guidance:
          'Such as a young person or someone new to the trade. Keep health details out of this record.',
      }),
      when('supervision', ['yes'], text('supervisor', 'Who will supervise them?')),
      text('raised', 'Questions raised', OPTIONAL),
    ),
  ],
};
