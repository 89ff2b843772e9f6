import { randomUUID } from 'node:crypto';
import { moduleSchema } from '@toeboard/domain';
import type { setUp } from '@toeboard/server';
import logins from '../logins.json' with { type: 'json' };

export type PersonPlan = Parameters<typeof setUp.addPerson>[2];

export interface SitePlan<Name extends string> {
  project: Omit<Parameters<typeof setUp.createProject>[2], 'timeZone'>;
  /** They have both grants. */
  supervisors: [Name, ...Name[]];
  crew: [Name, ...Name[]];
  plant: [tag: string, name: string, type: string][];
  /** What its diaries say, one for each working day up to yesterday. */
  progress: string[];
}

export interface CompanyPlan<Name extends string, SiteName extends string> {
  organisation: Parameters<typeof setUp.createOrganisation>[1];
  people: Record<Name, PersonPlan>;
  sites: Record<SiteName, SitePlan<NoInfer<Name>>>;
}

const company = <Name extends string, SiteName extends string>(plan: CompanyPlan<Name, SiteName>) =>
  plan;

const staffOf =
  (domain: string) =>
  (name: string, role: PersonPlan['role'] = 'worker'): PersonPlan => ({
    name,
    role,
    email: `${name.toLowerCase().replace(' ', '.')}@${domain}`,
    // Without one they would be listed as invited, despite their weeks of work.
    password: randomUUID(),
  });

const atHarbourline = staffOf('harbourline.example');
const atPennine = staffOf('penninecivils.example');

export const harbourline = company({
  organisation: { name: 'Harbourline Construction', address: '14 Navigation Yard, Salford M5 3TB' },
  people: {
    tomasz: { name: 'Tomasz Nowak', role: 'worker', ...logins.worker },
    sarah: { name: 'Sarah Okafor', role: 'supervisor', ...logins.supervisor },
    helen: { name: 'Helen Marsh', role: 'supervisor', admin: true, ...logins.admin },
    craig: { name: 'Craig Doyle', role: 'worker', active: false, ...logins.disabled },
    amir: { name: 'Amir Rahman', role: 'worker', ...logins.unassigned },
    gareth: atHarbourline('Gareth Pryce', 'supervisor'),
    liam: atHarbourline('Liam Brennan'),
    priya: atHarbourline('Priya Nair'),
    marcus: atHarbourline('Marcus Campbell'),
    ionut: atHarbourline('Ionut Popa'),
    jade: atHarbourline('Jade Whittaker'),
  },
  sites: {
    wharf: {
      project: { code: 'HL-214', name: 'Calico Wharf', siteLat: 53.4794, siteLng: -2.2453 },
      supervisors: ['sarah', 'helen'],
      crew: ['tomasz', 'liam', 'priya', 'marcus', 'craig'],
      plant: [
        ['12345', '13-tonne tracked excavator', 'Excavator'],
        ['00482', '6-tonne swivel dumper', 'Dumper'],
        ['TH-207', '14-metre telehandler', 'Telehandler'],
        ['GEN-31', '60 kVA generator', 'Generator'],
      ],
      progress: [
        'Fixed reinforcement to the level 3 slab, grids A to D. The engineer checked laps and cover at 15:00.',
        'Poured the level 3 slab, 86 m³. The second wagon was 40 minutes late. Six cubes taken.',
        'Brickwork to the east elevation reached the second lift. Cavity trays photographed before covering.',
        'Laid 24 m of foul drain from MH1 to MH2. The air test passed and the trench was backfilled.',
        'Struck the stair core shutters. Lifting stopped from 11:00 to 13:30 for wind.',
        'Balcony brackets welded on level 2 under a hot works permit. Windows for level 1 delivered.',
        'Hit an uncharted brick footing at MH3. The client instructed us to break it out on daywork (SI-018).',
        'Scaffold raised to the fourth lift on the canal side, and handed over at 14:00.',
        'Cast columns from level 3 to level 4, grids A to C. The seven-day cubes reached 29 N/mm².',
        'Window fitting began on level 1. Two frames arrived scratched and were sent back.',
        'The excavator stood all day with a hydraulic leak. The drainage gang moved to kerbs.',
        'Hose replaced by 13:30 and digging resumed. The safety walk found timber on the walkway at gate 2.',
        'Decking laid for the level 4 slab. Near miss at gate 2: all drivers briefed again on reversing.',
        'Water in the trench from MH4 to MH5, so a pump is on order. Water main moved on daywork (SI-021).',
        'Bottom reinforcement to level 4 is half fixed. Concrete is booked for next week.',
      ],
    },
    school: {
      project: {
        code: 'HL-221',
        name: 'Moss Lane Primary School',
        siteLat: 53.3925,
        siteLng: -2.3421,
        geofenceM: 200,
      },
      supervisors: ['gareth', 'sarah'],
      crew: ['ionut', 'jade', 'tomasz'],
      plant: [['20871', '3-tonne mini excavator', 'Excavator']],
      progress: [
        'Dug strip footings for the new hall. No deliveries during drop-off or pick-up.',
        'Building control passed the formation. Poured 18 m³ to the footings.',
        'Blockwork up to damp-proof course on the north and west walls.',
      ],
    },
    depot: {
      project: { code: 'HL-230', name: 'Irwell Road Depot', siteLat: 53.5612, siteLng: -2.3244 },
      supervisors: ['helen'],
      crew: ['jade'],
      plant: [['00517', '3-tonne dumper', 'Dumper']],
      progress: [
        'Set up the cabins and fenced the boundary. The survey of buried services is booked.',
      ],
    },
  },
});

export const pennine = company({
  organisation: {
    name: 'Pennine Civils',
    address: 'Quarry House, Mill Fold, Halifax HX3 6RD',
    modules: moduleSchema.options.filter((module) => module !== 'clock'),
  },
  people: {
    fiona: { name: 'Fiona Baird', role: 'supervisor', ...logins.otherOrg },
    moira: { ...atPennine('Moira Sutcliffe', 'supervisor'), admin: true },
    owen: atPennine('Owen Hirst'),
    yusuf: atPennine('Yusuf Patel'),
  },
  sites: {
    culvert: {
      project: {
        code: 'PC-077',
        name: 'Colden Beck Culvert',
        siteLat: 53.7448,
        siteLng: -2.0251,
        geofenceM: 500,
      },
      supervisors: ['fiona'],
      crew: ['owen', 'yusuf'],
      plant: [['EX-08', '21-tonne long-reach excavator', 'Excavator']],
      progress: [
        'Over-pumping ran all day. Broke out 8 m of the old stone culvert.',
        'Placed and jointed four precast units. The lane reopened at 15:30.',
        'Backfilled in layers behind the upstream headwall. Silt fences checked after the rain.',
      ],
    },
  },
});
