import { fact, text, when, type StarterPlan } from '../questions';

type Talk = Pick<StarterPlan, 'key' | 'title' | 'summary' | 'review' | 'content'>;

const talk = (topic: Talk): StarterPlan => ({
  ...topic,
  kind: 'briefing',
  title: `Toolbox talk: ${topic.title}`,
  timing:
    'Before the work that it covers, or after a near miss. Allow ten minutes, at the workplace.',
  fields: [
    fact('raised', 'Did the crew raise anything that needs action?'),
    ...when('raised', ['yes'], text('actions', 'What, and who will deal with it?')),
  ],
});

const topics: Talk[] = [
  {
    key: 'talk-height',
    title: 'Work at height',
    summary: 'Edges, holes, fragile roofs, ladders and harnesses.',
    review: 'Add your scaffold tag system, your ladder rules and your rescue arrangements.',
    content: `Falls kill more building workers than anything else. Many are from no higher than a ceiling, on a job that was only going to take a minute.

Before you go up:
- Do what you can on the ground.
- Choose a platform with guardrails before a harness or a ladder.
- Read the scaffold’s tag. If it is missing or out of date, stay off.
- Treat every roof and rooflight as fragile until someone competent says otherwise.

While you are there:
- Never move a guardrail, board or tie. Ask for a scaffolder.
- Fix a cover over every hole, and mark it. A loose sheet is a trap.
- Keep your feet on the platform: no standing on rails, blocks or buckets.
- Use a ladder only for short, light work. Secure it, set it one out for four up, and keep three points of contact.
- A harness needs a proper anchor, room below and a rescue plan.
- Keep tools back from the edge, and close off the ground beneath.

Stop and tell your supervisor if:
- Any edge protection is missing.
- Wind, ice or poor light makes the job harder.
- You cannot reach without leaning out.

Ask the crew:
1. Where could someone, or something, fall from today?
2. What do you do if a guardrail is in your way?
3. How would we get someone down?`,
  },
  {
    key: 'talk-plant',
    title: 'People and moving plant',
    summary: 'Blind spots, crush zones, reversing and seat belts.',
    review: 'Add your traffic plan, speed limit and the signal for approaching a machine.',
    content: `Every machine has blind spots big enough to hide a person. Seeing the machine does not mean that its driver has seen you.

On foot:
- Keep to the walkways and crossings, even when they are the long way round.
- To approach, stand out of reach where the driver can see you. Wait until the machine has stopped, the controls are isolated and the driver calls you in.
- Never stand between a machine and anything solid. An excavator’s tail swings too.
- Never walk behind a reversing vehicle, or under a load.
- No seat, no ride.

At the controls:
- Do your check before the shift, and clean the mirrors and cameras.
- Wear the seat belt. If the machine tips, stay in the seat and hold on. People who jump get crushed.
- Avoid reversing. Where there is a marshal, stop the moment you lose sight of them.
- Keep loads low, and never so high in the skip that you cannot see over.
- Keep back from edges and soft ground.
- Park level, lower the attachment, put the brake on and take the key.

Stop and tell your supervisor if:
- A walkway is blocked, or a barrier has gone.
- Your job puts you within reach of a working machine.

Ask the crew:
1. Where do people and vehicles come closest on this site?
2. Which deliveries are due, and where will they turn?
3. Drivers: where can you not see us?`,
  },
  {
    key: 'talk-digging',
    title: 'Excavations and buried services',
    summary: 'Finding cables and pipes, what to do after a strike, and collapse.',
    review:
      'Add your permit to dig, your hand-digging distance and the utilities’ emergency numbers.',
    content: `A cubic metre of soil weighs as much as a car, and a trench can close with no warning. A struck cable can burn you before you can let go.

Before breaking ground:
- Have the permit and the service drawings with you. Drawings are only a guide.
- Have the area scanned and marked by someone trained. A locator can miss plastic pipes and cables with no load.
- Look up, too, for overhead lines.

While digging:
- Prove each service with trial holes. Use insulated hand tools, and dig beside it, not down on to it.
- Keep picks, breakers and buckets outside the distance on the permit.
- Scan again as you go down. Treat every service as live.

Before going in:
- Check that it has been inspected for this shift.
- Stay inside the supported part, with a ladder close by.
- Keep spoil, plant and exhaust fumes back from the edge.
- Get out if you see cracks, bulging, trickling soil or water.

If it goes wrong:
- Cable strike: keep everyone well back. A driver stays in the cab unless it is on fire, and then jumps clear without touching the machine and the ground together.
- Gas: no flames, engines or phones nearby. Move everyone away upwind, then call the gas emergency number.
- Collapse, or someone down: call the emergency services. Do not go in after them.
- Report even a scrape on a cable or pipe. Never bury it.

Ask the crew:
1. Which services cross today’s dig, and how do we know?
2. Where is your nearest way out?`,
  },
  {
    key: 'talk-dust',
    title: 'Dust and silica',
    summary: 'Why fine dust kills, and water, extraction and masks that fit.',
    review:
      'Name the masks and vacuums that you issue, and how to get a fit test or a health check.',
    content: `Concrete, brick, stone and mortar contain silica. Cutting them makes dust too fine to see, which scars the lungs and causes cancer. You feel nothing at the time, and the damage never heals. Wood dust can cause asthma and cancer too.

Make less of it:
- Order materials cut to size, or use a block splitter.
- Cut in the marked area, away from other people.

Catch it at the tool:
- Keep water running on the blade for the whole cut. Wetting the slab first is not enough.
- Or use extraction made for fine dust, with a hood that fits and a clean filter.
- Never sweep dry or blow dust off. Damp it down, or use the proper vacuum.

Wear a mask as well:
- Use the make and size that you were fit-tested for.
- A tight mask seals only on clean-shaven skin. With a beard, you need a powered hood.
- Check the seal each time. Keep it on after the cut, because the dust stays in the air.
- Wash before you eat, and do not take dusty clothes home.

Stop and tell your supervisor if:
- The water runs out, the extraction clogs, or you can see a cloud.
- You meet old board, lagging or coating that could be asbestos.
- You have a cough that will not clear, or get short of breath. See a doctor too.

Ask the crew:
1. Who is cutting, chasing or sweeping today, and who will be near them?
2. Who keeps the water topped up?
3. Who can show us a seal check?`,
  },
  {
    key: 'talk-handling',
    title: 'Lifting and carrying',
    summary: 'Avoiding the lift, planning it, and doing it without injury.',
    review: 'Name the handling aids on your sites, and any weight limits that you set.',
    content: `Backs, knees and shoulders wear out one lift at a time, and they end many working lives early. No weight is safe for everyone: reach, twisting and repetition count as much.

Avoid the lift:
- Have materials landed where they will be used, at waist height if you can.
- Use the machine, hoist, trolley or barrow. Kerbs, slabs and lintels need a lifter.
- Split the load.

Plan it:
- Find out the weight, and look for sharp edges.
- Clear the route, and know where you will put it down.
- For a team lift, agree who gives the word.
- Sheets catch the wind. Leave them in gusts.

Do it well:
1. Stand close, with feet apart and one a little forward.
2. Bend a little at the knees, hips and back, and get a full grip.
3. Lift smoothly, with your head up and the load close to your waist.
4. Turn with your feet. Do not twist.
5. Put it down first, then slide it into place.

Stop and tell your supervisor if:
- You have to strain or jerk to move it, or cannot see past it.
- You feel pain, tingling or numbness. Early treatment works best.

Ask the crew:
1. What is the worst thing that we have to move today?
2. What would save us carrying it?`,
  },
  {
    key: 'talk-fire',
    title: 'Fire on site',
    summary: 'Waste, fuel, batteries and hot work, and getting out.',
    review: 'Add your alarm, assembly point, charging area and fire watch times.',
    content: `A half-built building burns fast. Its fire doors and alarms may not be in yet, and last week’s way out may be closed today. Smoke kills before flames do.

Give it nothing to burn:
- Clear packaging and offcuts every day. Keep skips away from the building.
- Take in only the fuel, gas or solvent that the shift needs, and return it to the store.
- Refuel outside, with the engine off and cool.

Give it no way to start:
- No flame or sparks without a permit, extinguishers and a fire watch. A spark can smoulder for hours.
- Charge batteries in the agreed place, on their own chargers. Keep clear of one that is hot, swollen or hissing, and report it.
- Keep clothes and sheeting off heaters and lamps.
- Smoke only in the marked area.

Keep the way out:
- Store nothing on stairs or escape routes.
- Never wedge a fire door, or borrow an extinguisher from a fire point.

If there is a fire:
1. Shout, and raise the alarm.
2. Make sure that the fire service is called.
3. Tackle it only if it is small, you are trained, and your way out is behind you. Never fight one near gas cylinders.
4. Leave by the stairs, not the hoist or lift.
5. Go to the assembly point, and stay there to be counted.

Ask the crew:
1. What are your two ways out from where you work today?
2. Where is the nearest alarm, and what does it sound like?`,
  },
];

export const talks = topics.map(talk);
