import type { Request } from './routes';
import type { World } from './world';

export type Credential = 'token' | 'handover' | 'cookie' | 'key';

export type Need =
  | 'admin'
  /** What the request names belongs to the caller's organisation. */
  | 'organisation'
  /** They may see the project: a member, or an admin in the console. */
  | 'sight'
  | 'member'
  | 'module'
  | 'supervisor'
  | 'grant'
  | 'author'
  | 'assignee';

export interface Rule {
  /** Without it, the route is open to all. */
  takes?: Credential[];
  /** In the order of the checks: the first that a caller lacks decides the answer. */
  needs?: Need[];
  /** Answers that the above do not predict, by the caller's name. */
  except?: Record<string, string>;
  /** Places, such as `params.userId`, where someone else's id is passed over and not refused. */
  ignores?: string[];
}

/** The request must work for Sam or, failing him, for Ada. It makes afresh whatever it uses up. */
export type Row = [
  route: string,
  rule: Rule,
  request?: (world: World) => Request | Promise<Request>,
];

export const open: Rule = {};
export const admins = (...needs: Need[]): Rule => ({
  takes: ['cookie'],
  needs: ['admin', ...needs],
});
export const staff = (...needs: Need[]): Rule => ({ takes: ['cookie'], needs });
export const readers: Rule = { takes: ['token', 'cookie'], needs: ['sight', 'module'] };

export const writers = (...needs: Need[]): Rule => ({
  takes: ['token', 'handover'],
  needs: ['member', 'module', ...needs],
});

export const orInConsole = (rule: Rule): Rule => ({ ...rule, takes: [...rule.takes, 'cookie'] });
