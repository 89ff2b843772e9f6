import type { Problem } from '@toeboard/domain';
import { Keyboard } from 'react-native';
import { shallow } from 'zustand/shallow';
import { createStore } from 'zustand/vanilla';
import type { Time } from '~/device/types';
import type { Draft } from '~/models/outbox';
import type { PhotoRequest } from '~/services/media/photos';
import type { Workspace } from '~/services/workspace';
import { createAnchors } from './anchors';
import { createAutosave } from './autosave';

export type Editing = ReturnType<typeof beginEditing>;

type Problems = ReadonlyMap<string, Problem>;

const byPath = (problems: Problem[]): Problems =>
  new Map(problems.toReversed().map((problem) => [problem.path, problem]));

/** One spell of editing a draft of any type. */
export function beginEditing(
  { drafts, outbox, photos }: Workspace,
  time: Time,
  onScreen: () => Draft,
) {
  const { subject } = onScreen();
  const stored = () => outbox.items().get(subject.id)?.draft;
  const storedAtFirst = stored();
  const known = new WeakSet(storedAtFirst ? [storedAtFirst] : []);

  function current() {
    const draft = onScreen();
    known.add(draft);
    return draft;
  }

  const autosave = createAutosave(time, () => drafts.save(current()), Boolean(storedAtFirst));
  const anchors = createAnchors();
  const problems = createStore<Problems>(() => new Map());
  const arriving = new Set<Promise<unknown>>();
  /** How many lots of photos have been taken and are not yet all in the draft. */
  const resizing = createStore(() => 0);
  let openedCamera = false;

  const findProblems = () => drafts.problemsOf(current());

  function showProblems(found: Problem[]) {
    Keyboard.dismiss();
    problems.setState(byPath(found), true);
    anchors.reveal(found.map(({ path }) => path));
  }

  /** New problems wait for the next Submit, so that a line just added is not already wrong. */
  async function dropMendedProblems() {
    const shown = problems.getState();
    const left = (await findProblems()).flatMap((problem) => {
      const before = shown.get(problem.path);
      if (!before) return [];
      return before.code === problem.code ? before : problem;
    });
    if (problems.getState() === shown && !shallow(shown, byPath(left)))
      problems.setState(byPath(left), true);
  }

  /** Submit waits for an answer that is on its way, such as a photo being resized. */
  function awaitAnswer<Result>(answer: Promise<Result>) {
    arriving.add(answer);
    return answer.finally(() => arriving.delete(answer));
  }

  return {
    subject,
    anchors,
    problems,
    resizing,
    saveState: autosave.state,
    save: autosave.save,
    flush: autosave.flush,
    findProblems,
    showProblems,
    awaitAnswer,

    noteChange() {
      autosave.noteChange();
      // Submit reports whatever keeps a draft from being checked.
      if (problems.getState().size > 0) void dropMendedProblems().catch(() => undefined);
    },

    addPhotos(request: Omit<PhotoRequest, 'draft'>) {
      openedCamera = true;
      const count = (change: number) => resizing.setState((lots) => lots + change);
      const adding = photos.add({
        ...request,
        draft: current(),
        onTaken() {
          count(1);
          void Promise.allSettled([adding]).then(() => count(-1));
        },
      });
      return awaitAnswer(adding);
    },

    /** A photo that arrived after leaving would be overwritten if the draft were open again. */
    async saveToLeave() {
      if (resizing.getState() > 0) await Promise.allSettled(arriving);
      return autosave.flush();
    },

    /** Resolves true once it is queued, and false once its problems are shown. */
    async submit() {
      await Promise.allSettled(arriving);
      const found = await drafts.submit(current());
      showProblems(found);
      return found.length === 0;
    },

    discard: () => drafts.discard(current()),

    /** Another screen has since changed, submitted or deleted this draft. */
    isSuperseded() {
      const draft = stored();
      return draft ? !known.has(draft) : autosave.state.getState().phase === 'saved';
    },

    async close() {
      autosave.stop();
      await autosave.flush();
      await Promise.allSettled(arriving);
      // Opening the camera stores the draft, even if no photo is taken.
      if (openedCamera && autosave.state.getState().phase === 'untouched')
        await drafts.discard(current()).catch(() => undefined);
    },
  };
}
